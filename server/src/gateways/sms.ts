import { z } from 'zod';
import { callSchema, makeCall, readGatewayFile } from './call';

export interface Sms {
  /** As +989…. */
  to: string;
  code: string;
  /** The whole message, for a panel that has no template of its own. */
  text: string;
}

export interface SmsGateway {
  /** Resolves once the panel has taken the message. */
  send(sms: Sms): Promise<void>;
}

// Each format is named by how it starts a mobile number.
const panelSchema = z.strictObject({
  send: callSchema,
  phoneFormat: z.enum(['09', '9', '989', '+989', '00989']).default('09'),
});

export function createSmsGateway(file: string): SmsGateway {
  const { send, phoneFormat } = readGatewayFile('SMS_GATEWAY', file, panelSchema);
  return {
    async send({ to, code, text }) {
      const result = await makeCall(send, { to: phoneFormat + to.slice(-9), code, text });
      if (result.outcome !== 'ok') throw new Error(`The SMS panel did not take the message: ${result.cause}`);
    },
  };
}
