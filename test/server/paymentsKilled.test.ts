import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { orderRoutes } from '@pargar/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE } from '../../server/src/clock';
import { ordersModule } from '../../server/src/modules/orders/routes';
import { shopForFile } from './support/shop';

const { server, startPurchase, holdAnswer, expectBooksToBalance } = await shopForFile();

test('a process killed after the bank moved money, and before it recorded that, loses nothing', async () => {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: { ...server.environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));
  const [, url] = await vi.waitUntil(() => /listening at (http:[^"]+)/.exec(log), { timeout: 200_000 });

  const [sold, cancelled] = [await startPurchase(), await startPurchase()];
  await cancelled.buyer.call(orderRoutes.cancel, { params: cancelled.order });
  for (const { choose } of [sold, cancelled]) await choose('pay');

  const refund = holdAnswer('refund');
  await cancelled.comeBack(url);
  await refund.asked;
  const verification = holdAnswer('verify');
  const cutOff = sold.comeBack(url).catch(() => undefined);
  await verification.asked;
  child.kill('SIGKILL');
  await Promise.all([once(child, 'exit'), cutOff]);

  expect([sold.atBank.state, (await sold.read()).status]).toEqual(['verified', 'pending_payment']);
  expect([cancelled.atBank.state, (await cancelled.read()).refunds[0]!.status]).toEqual(['refunded', 'due']);

  // Only what runs each minute: the dead process still holds its queued task.
  server.clock.advance(5 * MINUTE);
  for (const task of ordersModule.tasks!) await task.run(server.ctx, undefined);
  expect(await sold.read()).toMatchObject({ status: 'paid', paymentRef: sold.atBank.reference });
  expect((await cancelled.read()).refunds).toMatchObject([{ status: 'returned' }]);
  expect([await sold.stock(), await cancelled.stock()]).toEqual([0, 1]);
  await expectBooksToBalance();
}, 300_000);
