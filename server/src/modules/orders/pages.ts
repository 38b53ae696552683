import { hash } from 'node:crypto';
import { idParams, type PaymentStatus } from '@pargar/contract';
import { formatToman, toPersianDigits } from '@pargar/persian';
import { HOUR } from '../../clock';
import type { Context } from '../../context';
import type { BankPage } from '../../gateways/payment';
import { found } from '../../http/errors';
import { html, htmlPage, outwardPageOptions, sendPage } from '../../http/html';
import { limitRate, type RateLimit } from '../../http/rateLimit';
import { type ServedRoute, serveRaw } from '../../http/serve';
import { openPayment } from './payments';
import { orderIdOf, verifyPayment } from './verification';

const CALLBACKS: RateLimit = { name: 'returns to one order', max: 100, perMs: HOUR };
const SUBMIT_FORM = 'document.querySelector("button").click()';

const OUTCOMES = {
  paid: ['پرداخت انجام شد', 'سفارش شما ثبت شد. برای پیگیری آن به برنامه برگردید.'],
  refunded: [
    'مبلغ به شما برمی‌گردد',
    'این پرداخت برای سفارش به کار نرفت. وضعیت بازپرداخت را در برنامه ببینید.',
  ],
  unknown: [
    'در انتظار پاسخ بانک',
    'دوباره پرداخت نکنید. نتیجه را از بانک می‌پرسیم و در برنامه به شما خبر می‌دهیم.',
  ],
  dropped: [
    'این سفارش دیگر پرداختی نمی‌پذیرد',
    'اگر مبلغی از حسابتان کم شده است، بانک خودش آن را برمی‌گرداند. وضعیت سفارش را در برنامه ببینید.',
  ],
  unpaid: ['پرداخت انجام نشد', 'برای دیدن وضعیت سفارش یا پرداخت دوباره به برنامه برگردید.'],
} as const;

/** For a payment that has not paid for its order. */
const OUTCOME_OF: Record<PaymentStatus, keyof typeof OUTCOMES> = {
  created: 'unpaid',
  opened: 'unpaid',
  declined: 'unpaid',
  checking: 'unknown',
  doubtful: 'unknown',
  dropped: 'dropped',
  taken: 'refunded',
};

function forwardPage({ method, url, fields }: BankPage): string {
  // A form that is sent by GET drops the query of its own address.
  const sent = method === 'GET' ? [...new URL(url).searchParams, ...fields] : fields;
  const title = 'انتقال به درگاه بانک';
  return htmlPage({
    title,
    body: html`<h1>${title}</h1>
      <form method="${method}" action="${url}">
        ${sent.map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
        <button class="button">ادامهٔ پرداخت</button>
      </form>
      ${{ markup: `<script>${SUBMIT_FORM}</script>` }}`,
  });
}

async function resultPage({ db }: Context, id: string): Promise<string> {
  const query = db
    .selectFrom('payments')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select(['payments.status', 'amount', 'reference', 'orderId', 'orders.number', 'paymentRef'])
    .where('payments.id', '=', id);
  const { status, amount, reference, orderId, number, paymentRef } = found(
    await query.executeTakeFirst(),
    'payment',
  );
  const [title, advice] = OUTCOMES[reference && reference === paymentRef ? 'paid' : OUTCOME_OF[status]];
  return htmlPage({
    title,
    body: html`<h1>${title}</h1>
      <p>${advice}</p>
      <article>
        <h2>سفارش ${toPersianDigits(String(number))}</h2>
        <div>${formatToman(amount)}</div>
        ${reference ? html`<div>شمارهٔ پیگیری: <bdi>${reference}</bdi></div>` : []}
      </article>
      <a class="button" href="pargar://orders/${orderId}/result">بازگشت به پرگار</a>`,
  });
}

/** Gateways check the Referer, so the browser must leave for the bank from our own domain. */
const toTheBank = serveRaw(
  { method: 'GET', path: '/payments/:id', access: 'guest', params: idParams },
  async (ctx, { params }, _request, reply) => {
    const bankPage = await openPayment(ctx, params.id);
    return sendPage(reply, bankPage ? forwardPage(bankPage) : await resultPage(ctx, params.id));
  },
  outwardPageOptions({ scriptSrc: [`'sha256-${hash('sha256', SUBMIT_FORM, 'base64')}'`] }),
);

/** What the browser brings back is unsigned, so none of it is read: it only prompts us to ask the bank. */
const backFromTheBank = (method: 'GET' | 'POST'): ServedRoute =>
  serveRaw(
    { method, path: '/payments/:id/callback', access: 'guest', params: idParams },
    async (ctx, { params }, _request, reply) => {
      await limitRate(ctx, CALLBACKS, await orderIdOf(ctx, params.id));
      await verifyPayment(ctx, params.id);
      return sendPage(reply, await resultPage(ctx, params.id));
    },
  );

export const paymentPages = [toTheBank, backFromTheBank('GET'), backFromTheBank('POST')];
