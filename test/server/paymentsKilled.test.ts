import { saleRoutes } from '@pargar/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../dev/apiClient';
import { startServerProcess } from '../../dev/serverProcess';
import { MINUTE } from '../../server/src/clock';
import { ordersModule } from '../../server/src/modules/orders/routes';
import { shopForFile } from './support/shop';

const { server, startPurchase, holdAnswer, expectBooksToBalance } = await shopForFile();

test('a process killed after the bank moved money, and before it recorded that, loses nothing', async () => {
  const { url, child, exited } = await startServerProcess(server.environment);
  onTestFinished(() => void child.kill('SIGKILL'));

  const [sold, cancelled] = [await startPurchase(), await startPurchase()];
  for (const { choose } of [sold, cancelled]) await choose('pay');

  const refund = holdAnswer('refund');
  await cancelled.comeBack(url);
  await createClient(url, cancelled.seller.token).call(saleRoutes.cancel, { params: cancelled.order });
  await refund.asked;
  const verification = holdAnswer('verify');
  const cutOff = sold.comeBack(url).catch(() => undefined);
  await verification.asked;
  child.kill('SIGKILL');
  await Promise.all([exited, cutOff]);

  expect([sold.atBank.state, (await sold.read()).status]).toEqual(['verified', 'pending_payment']);
  expect([cancelled.atBank.state, (await cancelled.read()).refunds[0]!.status]).toEqual(['refunded', 'due']);

  // Only what runs each minute: the dead process still holds its queued task.
  server.clock.advance(5 * MINUTE);
  for (const task of ordersModule.tasks!) await task.run(server.ctx, undefined);
  expect(await sold.read()).toMatchObject({ status: 'paid', paymentRef: sold.atBank.reference });
  expect((await cancelled.read()).refunds).toMatchObject([{ status: 'returned' }]);
  expect(await sold.stock()).toBe(0);
  await expectBooksToBalance();
}, 300_000);
