import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { callSchema, makeCall } from './call';

let received = { url: '', type: '', body: '' };
let respond: (response: ServerResponse) => void;
const service = createServer(async (request, response) => {
  received = { url: request.url!, type: request.headers['content-type'] ?? '', body: await text(request) };
  respond(response);
}).listen(0, '127.0.0.1');
await once(service, 'listening');
afterAll(() => void service.close().closeAllConnections());
beforeEach(() => void (respond = (response) => response.end('{"data":{"code":100,"refs":[77]}}')));

const origin = `http://127.0.0.1:${(service.address() as AddressInfo).port}`;
const values = { amount: 25000, text: 'سلام "a"&b={amount}' };
const call = (more = {}) =>
  makeCall(
    callSchema.parse({
      url: `${origin}/SECRET-KEY/send`,
      ok: { path: 'data.code', in: [100] },
      rejected: { path: 'data.code', in: [-51] },
      ...more,
    }),
    values,
  );

test('JSON keeps the type of a lone placeholder, and text stays text', async () => {
  const body = { amount: '{amount}', list: [{ value: '{text} / {amount}' }], fixed: true };
  expect(await call({ body, pick: { ref: 'data.refs.0' } })).toEqual({
    outcome: 'ok',
    picked: { ref: '77' },
  });
  expect(JSON.parse(received.body)).toEqual({
    amount: 25000,
    list: [{ value: `${values.text} / 25000` }],
    fixed: true,
  });
});

test('forms, queries and paths are encoded after filling', async () => {
  await call({ encoding: 'form', body: { message: '{text}' } });
  expect(received.type).toContain('application/x-www-form-urlencoded');
  expect([...new URLSearchParams(received.body)]).toEqual([['message', values.text]]);

  await call({
    url: `${origin}/{text}?key=1`,
    method: 'GET',
    encoding: 'query',
    body: { message: '{text}' },
  });
  const url = new URL(received.url, origin);
  expect(decodeURIComponent(url.pathname)).toBe(`/${values.text}`);
  expect(Object.fromEntries(url.searchParams)).toEqual({ key: '1', message: values.text });
});

test.each<[string, string, typeof respond]>([
  ['a listed refusal', 'rejected', (response) => response.writeHead(422).end('{"data":{"code":"-51"}}')],
  ['an unlisted code', 'unknown', (response) => response.end('{"data":{"code":7}}')],
  ['a 200 that says nothing', 'unknown', (response) => response.end('null')],
  ['a web page', 'unknown', (response) => response.end('<html>')],
  ['a 5xx', 'unknown', (response) => response.writeHead(502).end('{"data":{"code":100}}')],
  ['a redirect', 'unknown', (response) => response.writeHead(302, { location: `${origin}/other` }).end()],
  ['a cut connection', 'unknown', (response) => response.destroy()],
])('%s is %s', async (_name, outcome, answer) => {
  respond = answer;
  const result = await call();
  expect(result.outcome).toBe(outcome);
  expect(JSON.stringify(result)).not.toContain('SECRET-KEY');
});

test('silence is unknown', async () => {
  respond = () => {};
  expect(await call({ timeoutSec: 0.05 })).toEqual({ outcome: 'unknown', cause: 'no reply in 0.05 s' });
});
