import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { createGateways } from './gateways';
import { readSettings } from './settings';

const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));
const valid = { ...example, SECRET: 'x'.repeat(32) };

test('the example lacks only a secret', () => {
  expect(() => readSettings(example)).toThrow(/^SECRET is not set: give at least 32 random characters\.$/);
  expect(readSettings(valid)).toMatchObject({ host: '127.0.0.1', port: 3000, trustSeal: undefined });
});

test.each([
  [{ SECRET: 'short' }, 'SECRET must be at least 32 random characters.'],
  [{ PORT: 'eighty' }, 'PORT must be a port number.'],
  [{ PORT: '70000' }, 'PORT must be a port number.'],
  [{ DATABASE_CONNECTIONS: '2' }, 'DATABASE_CONNECTIONS must be a whole number, 5 or more.'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must be a postgres:// address.'],
  [{ SMTP_URL: 'mail.example.ir:25' }, 'SMTP_URL must be an smtp:// or smtps:// address.'],
  [{ TRUST_PROXY: 'true' }, "TRUST_PROXY must be the proxy's addresses"],
  [{ TRUST_SEAL_URL: 'https://seal.example' }, 'Set both TRUST_SEAL_URL and TRUST_SEAL_IMAGE_URL'],
  [{ SMS_GATEWAY: 'missing.json' }, 'SMS_GATEWAY points to missing.json, which cannot be used'],
])('%j is refused by name', (change, message) => {
  expect(() => createGateways(readSettings({ ...valid, ...change }))).toThrow(message);
});
