import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Fastify from 'fastify';
import type { Environment } from '../../server/src/settings';
import { addBank, type Bank } from './bank';
import { addCatcher, type CaughtMessage } from './catcher';
import { addSeal } from './seal';

/** The address that the gateway files in dev/ are written for. */
const USUAL_URL = 'http://127.0.0.1:3001';

export interface StandIns {
  url: string;
  /** The settings that point the server's real gateways here. */
  environment: Environment;
  messages: CaughtMessage[];
  bank: Bank;
  stop(): Promise<void>;
}

/** Everything outside Pargar that its server talks to, on loopback. */
export async function startStandIns(
  port = 0,
  onMessage?: (message: CaughtMessage) => void,
): Promise<StandIns> {
  const app = Fastify({ forceCloseConnections: true });
  const { smtpUrl, messages } = await addCatcher(app, onMessage);
  const bank = await addBank(app);
  addSeal(app);
  const url = await app.listen({ host: '127.0.0.1', port });
  const folder = await mkdtemp(join(tmpdir(), 'pargar-gateways-'));

  async function gatewayFile(name: string): Promise<string> {
    const text = await readFile(new URL(`../${name}`, import.meta.url), 'utf8');
    await writeFile(join(folder, name), text.replaceAll(USUAL_URL, url));
    return join(folder, name);
  }

  return {
    url,
    environment: {
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'no-reply@pargar.test',
      SMS_GATEWAY: await gatewayFile('sms-gateway.json'),
      PAYMENT_GATEWAY: await gatewayFile('payment-gateway.json'),
      TRUST_SEAL_URL: `${url}/seal`,
      TRUST_SEAL_IMAGE_URL: `${url}/seal.svg`,
    },
    messages,
    bank,
    async stop() {
      await Promise.all([app.close(), rm(folder, { recursive: true })]);
    },
  };
}
