import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { createPaymentGateway } from './payment';

const received: string[] = [];
const bank = createServer(async (request, response) => {
  received.push(await text(request));
  if (request.url !== '/hang') response.end('{"data":{"code":100,"id":"a/b"}}');
}).listen(0, '127.0.0.1');
await once(bank, 'listening');
const url = `http://127.0.0.1:${(bank.address() as AddressInfo).port}`;
const folder = await mkdtemp(join(tmpdir(), 'pargar-payment-'));
afterAll(() => {
  bank.close().closeAllConnections();
  return rm(folder, { recursive: true });
});

const call = { url, encoding: 'form', ok: { path: 'data.code', in: [100] } };
const verify = {
  ...call,
  body: { id: '{token}', sum: '{amount}' },
  rejected: { path: 'data.code', in: [-1] },
};
const charge = { id: 'p', number: 1001, amount: 1_250_000, token: 'a/b' };

async function gatewayWith(changes: object = {}) {
  const description = {
    unit: 'toman',
    create: {
      ...call,
      body: { sum: '{amount}', no: '{paymentNumber}', back: '{callbackUrl}' },
      pick: { token: 'data.id' },
    },
    redirect: { method: 'POST', url: `${url}/{token}`, fields: { id: '{token}' } },
    verify,
  };
  await writeFile(join(folder, 'gateway.json'), JSON.stringify({ ...description, ...changes }));
  return createPaymentGateway(join(folder, 'gateway.json'));
}

test('a gateway that counts in tomans, takes forms, gives no reference and cannot refund', async () => {
  const gateway = await gatewayWith();
  expect(
    await gateway.create({ ...charge, callbackUrl: 'https://pargar.example/x', description: '' }),
  ).toEqual({ outcome: 'ok', token: 'a/b' });
  expect(gateway.bankPage(charge)).toEqual({ method: 'POST', url: `${url}/a%2Fb`, fields: [['id', 'a/b']] });
  expect(await gateway.verify(charge)).toEqual({ outcome: 'ok', reference: 'a/b' });
  expect(received.slice(-2)).toEqual([
    'sum=125000&no=1001&back=https%3A%2F%2Fpargar.example%2Fx',
    'id=a%2Fb&sum=125000',
  ]);
  expect(gateway.refund).toBeUndefined();
});

test('`pick` and `rejected` may be left out, for a gateway that knows a payment by our number', async () => {
  const byNumber = { ...call, body: { no: '{paymentNumber}' } };
  const gateway = await gatewayWith({
    create: byNumber,
    redirect: { url: `${url}/{paymentNumber}` },
    verify: byNumber,
  });
  expect(await gateway.create({ ...charge, callbackUrl: '', description: '' })).toEqual({
    outcome: 'ok',
    token: '1001',
  });
  expect(gateway.bankPage(charge).url).toBe(`${url}/1001`);
  expect((await gateway.verify(charge)).outcome).toBe('ok');
});

test('a bank that hangs has given no answer', async () => {
  const gateway = await gatewayWith({ verify: { ...verify, url: `${url}/hang`, timeoutSec: 0.1 } });
  expect((await gateway.verify(charge)).outcome).toBe('unknown');
});

test('a description that could not work stops the start, and says what it lacks', async () => {
  await expect(gatewayWith({ create: call })).rejects.toThrow(/PAYMENT_GATEWAY.*{token} has no value/s);
  await expect(gatewayWith({ verify: { ...call, body: { id: '{authority}' } } })).rejects.toThrow(
    /{authority} has no value here. Use .*{token};/,
  );
  await expect(gatewayWith({ refund: { ...call, body: { id: '{reference}' } } })).rejects.toThrow(
    '{reference} has no value',
  );
  await expect(gatewayWith({ unit: undefined })).rejects.toThrow('unit');
});
