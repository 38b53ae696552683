import type { Mail } from '../../server/src/gateways/mail';
import type { PaymentGateway } from '../../server/src/gateways/payment';
import type { Sms } from '../../server/src/gateways/sms';

function createFakeSender<Message extends { to: string; text: string }>() {
  const fake = {
    sent: [] as Message[],
    /** While true, every send fails. */
    down: false,
    async send(message: Message) {
      if (fake.down) throw new Error('The gateway is down');
      fake.sent.push(message);
    },
    sentTo: (to: string) => fake.sent.filter((message) => message.to === to),
    /** The sign-in code in the latest message to this recipient. */
    codeFor(to: string) {
      const code = fake.sentTo(to).at(-1)?.text.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`No code was sent to ${to}`);
      return code;
    },
  };
  return fake;
}

export const createFakeMail = createFakeSender<Mail>;
export const createFakeSms = createFakeSender<Sms>;

/** Every payment succeeds, and no refund can be made. Tests of payments use the bank stand-in instead. */
export const fakePayment: PaymentGateway = {
  create: async ({ id }) => ({ outcome: 'ok', token: id }),
  bankPage: () => ({ method: 'GET', url: 'https://bank.invalid/', fields: [] }),
  verify: async ({ number }) => ({ outcome: 'ok', reference: String(number) }),
};
