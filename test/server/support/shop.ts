import { type Order, orderRoutes, type ProductInput, refundRoutes } from '@pargar/contract';
import { afterAll, expect } from 'vitest';
import { startStandIns } from '../../../dev/standIns';
import { type Bank, visitBank } from '../../../dev/standIns/bank';
import { HOUR } from '../../../server/src/clock';
import { createPaymentGateway } from '../../../server/src/gateways/payment';
import { serverForFile } from './serverForFile';
import { paymentPath, placeOrder, publishProduct, stockOf } from './store';
import type { Person } from './testServer';

export const bankDown = () => Promise.reject(new Error('The bank is down'));

/** A server whose real payment adapter talks to the bank stand-in, for as long as the test file. */
export async function shopForFile() {
  const { bank, environment, stop } = await startStandIns();
  afterAll(stop);
  const { PAYMENT_GATEWAY } = environment;
  const server = await serverForFile({
    env: { PAYMENT_GATEWAY },
    gateways: { payment: createPaymentGateway(PAYMENT_GATEWAY!) },
  });
  const moderator = await server.signIn('moderator');

  async function goToBank(buyer: Person, order: Order) {
    const path = await paymentPath(buyer, order);
    const { token, choose } = await visitBank(new URL(path, server.url));
    const comeBack = async (via = server.url, init?: RequestInit) =>
      (await fetch(new URL(`${path}/callback`, via), init)).text();
    return { path, choose, comeBack, atBank: bank.payments.get(token)! };
  }

  /** A new buyer with an order for a new seller's last unit, on the bank's page. */
  async function startPurchase(given: Partial<ProductInput> = {}) {
    const [buyer, seller] = [await server.signIn(), await server.signIn()];
    const product = await publishProduct(seller, moderator, { stock: 1, ...given });
    const order = await placeOrder(buyer, product);
    return {
      ...(await goToBank(buyer, order)),
      buyer,
      seller,
      product,
      order,
      read: () => buyer.call(orderRoutes.get, { params: order }),
      stock: () => stockOf(seller, product),
      queued: async () =>
        (await moderator.call(refundRoutes.queue, { query: { limit: 50 } })).items.find(
          ({ orderNumber }) => orderNumber === order.number,
        ),
    };
  }

  /** Makes the bank act on the next such request and then keep silent, until `answer` is called. */
  function holdAnswer(call: keyof Bank['beforeAnswer']) {
    let answer = () => {};
    const asked = new Promise<void>((wasAsked) => {
      bank.beforeAnswer[call] = () => {
        bank.beforeAnswer[call] = undefined;
        wasAsked();
        return new Promise<void>((resolve) => (answer = resolve));
      };
    });
    return { asked, answer: () => answer() };
  }

  /** Each rial that the bank kept paid for one order or is before a moderator, and each reserved unit is in an unpaid order. */
  async function expectBooksToBalance() {
    const { rows } = await server.pool.query(`
      select token, payments.amount, payments.status,
        (reference = payment_ref and orders.status <> 'cancelled') is true as bought,
        array(select status = 'returned' and settled_by is null from refunds where payment_id = payments.id) as "sentBack"
      from payments join orders on orders.id = order_id`);
    for (const { token, amount, state } of bank.payments.values()) {
      const {
        bought = false,
        sentBack = [],
        ...ours
      } = rows.find((row) => row.token === token) ?? { amount };
      const fate = [
        ...(bought ? ['bought'] : []),
        ...(ours.status === 'dropped' ? ['dropped'] : []),
        ...sentBack.map((sent: boolean) => (sent ? 'returned' : 'moderated')),
      ].join();
      const fates = {
        open: ['', 'dropped'],
        declined: ['', 'dropped'],
        // Never verified, so the bank sends it back.
        paid: ['dropped'],
        verified: ['bought', 'moderated', 'bought,moderated'],
        refunded: ['returned', 'moderated'],
      };
      expect(fates[state], `A payment that is ${state} at the bank`).toContain(fate);
      expect(ours.amount).toBe(amount);
    }
    const miscounted = await server.pool.query(`
      select id from products where reserved <> (
        select coalesce(sum(qty), 0) from order_items join orders on orders.id = order_id
        where product_id = products.id and orders.status = 'pending_payment')`);
    expect(miscounted.rows).toEqual([]);
  }

  /** Mends the bank, lets every open payment run its course, and checks the books. */
  async function closeBooks() {
    bank.beforeAnswer = {};
    await server.pass(3 * HOUR);
    await expectBooksToBalance();
  }

  return { server, bank, moderator, goToBank, startPurchase, holdAnswer, expectBooksToBalance, closeBooks };
}
