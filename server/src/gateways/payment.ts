import { RIALS_PER_TOMAN } from '@pargar/persian';
import { z } from 'zod';
import { type CallResult, callSchema, type CallValues, fillText, makeCall, readGatewayFile } from './call';

/** One visit to the bank. */
export interface Charge {
  id: string;
  /** Unique too, for a gateway that takes only digits. */
  number: number;
  /** In rials. */
  amount: number;
  token: string;
}

export type Answer<Facts = unknown> = ({ outcome: 'ok' } & Facts) | Exclude<CallResult, { outcome: 'ok' }>;

export interface BankPage {
  method: 'GET' | 'POST';
  url: string;
  fields: [name: string, value: string][];
}

export interface PaymentGateway {
  create(
    charge: Omit<Charge, 'token'> & { callbackUrl: string; description: string },
  ): Promise<Answer<{ token: string }>>;
  /** Where the buyer's browser goes to pay. */
  bankPage(charge: Charge): BankPage;
  /** Completes the payment if the buyer made it. A repeat is `ok` again. */
  verify(charge: Charge): Promise<Answer<{ reference: string }>>;
  /** Returns the whole amount. Missing where the gateway cannot. */
  refund?(charge: Charge & { reference: string }): Promise<Answer>;
}

const gatewaySchema = z.strictObject({
  unit: z.enum(['rial', 'toman']),
  create: callSchema.refine((call) => 'token' in call.pick, {
    path: ['pick'],
    error: 'Say where the reply holds "token"',
  }),
  redirect: z.strictObject({
    method: z.enum(['GET', 'POST']).default('GET'),
    url: z.url({ protocol: /^https?$/ }),
    fields: z.record(z.string(), z.string()).default({}),
  }),
  verify: callSchema.refine((call) => call.rejected !== undefined, {
    path: ['rejected'],
    error: 'List the replies that mean "not paid"',
  }),
  refund: callSchema.optional(),
});

export function createPaymentGateway(file: string): PaymentGateway {
  const { unit, create, redirect, verify, refund } = readGatewayFile('PAYMENT_GATEWAY', file, gatewaySchema);

  const valuesOf = ({
    id,
    number,
    amount,
    token = '',
  }: Omit<Charge, 'token'> & { token?: string }): CallValues => ({
    paymentId: id,
    paymentNumber: number,
    amount: unit === 'toman' ? Math.floor(amount / RIALS_PER_TOMAN) : amount,
    token,
  });

  return {
    async create({ callbackUrl, description, ...charge }) {
      const result = await makeCall(create, { ...valuesOf(charge), callbackUrl, description });
      if (result.outcome !== 'ok') return result;
      const { token } = result.picked;
      return token ? { outcome: 'ok', token } : { outcome: 'unknown', cause: 'the reply has no token' };
    },

    bankPage(charge) {
      const values = valuesOf(charge);
      return {
        method: redirect.method,
        url: fillText(redirect.url, values, encodeURIComponent),
        fields: Object.entries(redirect.fields).map(([name, value]) => [name, fillText(value, values)]),
      };
    },

    async verify(charge) {
      const result = await makeCall(verify, valuesOf(charge));
      // "Already verified" may come without the reference.
      return result.outcome === 'ok'
        ? { outcome: 'ok', reference: result.picked.reference || charge.token }
        : result;
    },

    refund: refund && ((charge) => makeCall(refund, { ...valuesOf(charge), reference: charge.reference })),
  };
}
