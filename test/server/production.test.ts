import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer, json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { accountRoutes } from '@pargar/contract';
import pg from 'pg';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createThrowawayDatabase } from '../../dev/database';
import { createClient } from '../../dev/apiClient';
import { builtFile, startServerProcess } from '../../dev/serverProcess';

// The built server, as an operator runs it: real SMTP, the real SMS adapter and no fake.
const run = promisify(execFile);

async function portOf(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

const mails: Email[] = [];
let beforeTakingMail = async () => {};
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  async onData(stream, _session, done) {
    mails.push(await PostalMime.parse(await buffer(stream)));
    await beforeTakingMail();
    done();
  },
});
const texts: Record<string, string>[] = [];
const panel = createServer(async (request, response) => {
  texts.push((await json(request)) as Record<string, string>);
  response.end('{"status":1}');
});

const database = await createThrowawayDatabase();
const cwd = await mkdtemp(join(tmpdir(), 'pargar-production-'));
const send = {
  url: `http://127.0.0.1:${await portOf(panel)}/PANEL-KEY`,
  body: { mobile: '{to}', code: '{code}' },
  ok: { path: 'status', in: [1] },
};
await writeFile(join(cwd, 'sms.json'), JSON.stringify({ send }));
await writeFile(
  join(cwd, '.env'),
  'SMS_GATEWAY=sms.json\nMEDIA_DIR=media\nMAIL_FROM="پرگار <no-reply@pargar.example>"',
);
const env = {
  DATABASE_URL: database.url,
  PORT: '0',
  PUBLIC_URL: 'https://pargar.example',
  SECRET: randomUUID(),
  SMTP_URL: `smtp://127.0.0.1:${await portOf(smtp.server)}`,
};
afterAll(async () => {
  smtp.close();
  panel.close();
  await Promise.all([database.drop(), rm(cwd, { recursive: true })]);
});

const [main, admin] = [builtFile('main.js'), builtFile('admin.js')];
const patiently = { timeout: 100_000 };

async function start() {
  let log = '';
  const { url, child, exited } = await startServerProcess(env, { cwd, onLog: (text) => (log += text) });
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, exited, guest: createClient(url), log: () => log };
}

test('two processes start together, share sign-in, log no secret and stop cleanly', async () => {
  const [one, two] = await Promise.all([start(), start()]);
  const { stdout } = await run(process.execPath, [admin, 'grant-moderator', '۰۹۱۲ ۱۱۱ ۲۲۳۳'], { cwd, env });
  expect(stdout).toContain('is now a moderator');

  const phone = '+989121112233';
  await one.guest.call(accountRoutes.requestPhoneCode, { body: { phone } });
  const { mobile, code = '' } = texts[0]!;
  expect(mobile).toBe('09121112233');
  const { token, user } = await two.guest.call(accountRoutes.verifyCode, { body: { phone, code } });
  expect(user.role).toBe('moderator');

  // The signal comes in the middle of a request, which must still be answered.
  beforeTakingMail = async () => {
    one.child.kill('SIGTERM');
    await vi.waitUntil(() => one.log().includes('stopping'), patiently);
  };
  const email = 'sara@example.com';
  await one.guest.call(accountRoutes.requestEmailCode, { body: { email } });
  expect(mails[0]).toMatchObject({
    subject: 'کد ورود به پرگار',
    from: { name: 'پرگار' },
    to: [{ address: email }],
  });
  const mailedCode = /\d{6}/.exec(mails[0]!.text!)![0];
  await two.guest.call(accountRoutes.verifyCode, { body: { email, code: mailedCode } });

  two.child.kill('SIGTERM');
  expect(await Promise.all([one.exited, two.exited])).toEqual([
    [0, null],
    [0, null],
  ]);
  const log = one.log() + two.log();
  expect(log).toContain('"route":"/auth/otp/verify","status":200');
  for (const secret of [
    `"${code}"`,
    `"${mailedCode}"`,
    token,
    email,
    '9121112233',
    env.SECRET,
    'PANEL-KEY',
  ]) {
    expect(log).not.toContain(secret);
  }
});

test.each([
  [[main], { SECRET: '' }, /^SECRET is not set: .*\n$/],
  [[main], { DATABASE_URL: `${database.url}_absent` }, /^Cannot open the database .*check DATABASE_URL\.\n$/],
  [[main], { MEDIA_DIR: 'sms.json' }, /^Cannot store files .*check MEDIA_DIR\.\n$/],
  [[admin, 'grant-moderator', 'nobody'], {}, /^"nobody" is neither .*\n$/],
  [[admin, 'revoke-moderator', 'nobody@example.com'], {}, /is not a moderator\.\n$/],
])('a fault in the set-up is told in one line (case %#)', async (args, change, message) => {
  await expect(run(process.execPath, args, { cwd, env: { ...env, ...change } })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(message),
  });
});

test('a release refuses a database that a newer one has migrated', async () => {
  const grant = () => run(process.execPath, [admin, 'grant-moderator', 'mina@example.com'], { cwd, env });
  await grant();
  const pool = new pg.Pool({ connectionString: database.url });
  onTestFinished(async () => {
    await pool.query(`delete from kysely_migration where name = '999-later'`);
    await pool.end();
  });
  await pool.query(`insert into kysely_migration values ('999-later', $1)`, [new Date().toISOString()]);
  await expect(grant()).rejects.toMatchObject({ stderr: expect.stringMatching(/^A newer release .*\n$/) });
});
