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

type Answer<Facts = unknown> = ({ outcome: 'ok' } & Facts) | Exclude<CallResult, { outcome: 'ok' }>;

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

const gatewaySchema = z
  .strictObject({
    unit: z.enum(['rial', 'toman']),
    create: callSchema,
    redirect: z.strictObject({
      method: z.enum(['GET', 'POST']).default('GET'),
      url: z.url({ protocol: /^https?$/ }),
      fields: z.record(z.string(), z.string()).default({}),
    }),
    verify: callSchema,
    refund: callSchema.optional(),
  })
  // A placeholder without a value would reach the bank as it is written, and fail only when someone pays.
  .superRefine((gateway, ctx) => {
    const always = ['amount', 'paymentId', 'paymentNumber'];
    const afterCreate = 'token' in gateway.create.pick ? [...always, 'token'] : always;
    const steps = [
      ['create', [...always, 'callbackUrl', 'description']],
      ['redirect', afterCreate],
      ['verify', afterCreate],
      ['refund', 'reference' in gateway.verify.pick ? [...afterCreate, 'reference'] : afterCreate],
    ] as const;
    for (const [step, names] of steps) {
      const known = names.map((name) => `{${name}}`);
      for (const used of new Set(JSON.stringify(gateway[step] ?? {}).match(/\{\w+\}/g))) {
        if (known.includes(used)) continue;
        const message = `${used} has no value here. Use ${known.join(', ')}; {token} comes from create.pick.token, and {reference} from verify.pick.reference`;
        ctx.addIssue({ code: 'custom', path: [step], message });
      }
    }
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
      // A gateway that gives no token knows the payment by our own id or number.
      const token = 'token' in create.pick ? result.picked.token : String(charge.number);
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
