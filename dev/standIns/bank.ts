import { randomInt, randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import { formatRial } from '@pargar/persian';
import type { FastifyInstance } from 'fastify';
import { html, htmlPage } from '../../server/src/http/html';

const HTML = 'text/html; charset=utf-8';

const CHOICES = {
  pay: 'پرداخت موفق',
  decline: 'پرداخت ناموفق',
  twice: 'پرداخت، با دو بار بازگشت',
  hang: 'پرداخت، با یک بار بی‌پاسخ ماندن بانک',
  stay: 'پرداخت، بدون بازگشت به فروشگاه',
  final: 'پرداخت، بدون امکان بازپرداخت خودکار',
};
export type BankChoice = keyof typeof CHOICES;

interface Request {
  amount: number;
  callback: string;
  description: string;
}

interface BankPayment extends Request {
  token: string;
  reference: string;
  state: 'open' | 'declined' | 'paid' | 'verified' | 'refunded';
  choice?: BankChoice;
  /** Where the browser said that it came from. */
  referer?: string;
}

type Call = 'create' | 'verify' | 'refund';

export interface Bank {
  /** By token. */
  payments: Map<string, BankPayment>;
  /** Runs after the bank has acted and before it answers. While it waits the bank hangs; if it throws, the answer is a 500. */
  beforeAnswer: Partial<Record<Call, () => unknown>>;
}

function paymentPage({ amount, description, state }: BankPayment): string {
  const buttons = Object.entries(CHOICES).map(
    ([choice, label]) => html`<button class="button" name="choice" value="${choice}">${label}</button>`,
  );
  return htmlPage({
    title: 'بانک آزمایشی',
    body: html`<h1>بانک آزمایشی</h1>
      <p>اینجا هیچ پولی جابه‌جا نمی‌شود.</p>
      <article>
        <h2>${formatRial(amount)}</h2>
        ${description}
      </article>
      ${state === 'open' ? html`<form method="post">${buttons}</form>` : html`<p>این تراکنش پایان یافته است.</p>`}`,
  });
}

function doubleReturnPage(callback: string): string {
  return htmlPage({
    title: 'بازگشت به فروشگاه',
    head: html`<meta http-equiv="refresh" content="0; url=${callback}" />`,
    body: html`<img hidden alt="" src="${callback}" />`,
  });
}

/** Plays the payment gateway that dev/payment-gateway.json describes. Its page lets the buyer choose what goes wrong. */
export async function addBank(app: FastifyInstance): Promise<Bank> {
  const bank: Bank = { payments: new Map(), beforeAnswer: {} };
  await app.register(formBody);

  app.post<{ Body: Request }>('/bank/create', async ({ body }) => {
    const token = randomUUID();
    bank.payments.set(token, { ...body, token, reference: String(randomInt(1e11, 1e12)), state: 'open' });
    await bank.beforeAnswer.create?.();
    return { code: 'created', token };
  });

  app.route<{ Params: { token: string }; Body?: { choice: BankChoice } }>({
    method: ['GET', 'POST'],
    url: '/bank/pay/:token',
    handler({ params, body, headers }, reply) {
      const payment = bank.payments.get(params.token);
      if (!payment) return reply.callNotFound();
      payment.referer ??= headers.referer;
      if (body && payment.state === 'open') {
        payment.choice = body.choice;
        payment.state = body.choice === 'decline' ? 'declined' : 'paid';
        if (body.choice === 'twice') return reply.type(HTML).send(doubleReturnPage(payment.callback));
        if (body.choice !== 'stay') return reply.redirect(`${payment.callback}?state=${payment.state}`, 303);
      }
      return reply.type(HTML).send(paymentPage(payment));
    },
  });

  function addCall(call: Call, act: (payment: BankPayment) => string | Promise<string>): void {
    app.post<{ Body: { token: string; amount: number } }>(`/bank/${call}`, async ({ body }) => {
      const payment = bank.payments.get(body.token);
      const code = payment?.amount === body.amount ? await act(payment) : 'no_such_payment';
      await bank.beforeAnswer[call]?.();
      return { code, reference: payment?.reference };
    });
  }

  addCall('verify', (payment) => {
    if (payment.state === 'verified') return 'already_verified';
    if (payment.state !== 'paid') return 'not_paid';
    payment.state = 'verified';
    return payment.choice === 'hang' ? new Promise<never>(() => undefined) : 'verified';
  });

  addCall('refund', (payment) => {
    if (payment.state === 'refunded') return 'already_refunded';
    if (payment.state !== 'verified' || payment.choice === 'final') return 'not_refundable';
    payment.state = 'refunded';
    return 'refunded';
  });

  return bank;
}

/** Does what a buyer's browser does on the way from the server's payment page to the bank. */
export async function visitBank(
  paymentPageUrl: string | URL,
): Promise<{ token: string; choose(choice: BankChoice): Promise<void> }> {
  const page = await (await fetch(paymentPageUrl)).text();
  const [, address, token] = /action="([^"]+\/bank\/pay\/([^"]+))"/.exec(page) ?? [];
  if (!address || !token) throw new Error('The payment page does not lead to the bank');
  return {
    token,
    async choose(choice) {
      await fetch(address, { method: 'POST', body: new URLSearchParams({ choice }), redirect: 'manual' });
    },
  };
}
