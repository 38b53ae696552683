import { accountRoutes } from '@pargar/contract';
import { toPersianDigits } from '@pargar/persian';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../server/src/clock';
import { createClient } from '../../dev/apiClient';
import { uploadImage } from './support/content';
import { serverForFile } from './support/serverForFile';
import { newEmail, startTestServer } from './support/testServer';

const { requestEmailCode, requestPhoneCode, verifyCode } = accountRoutes;
const server = await serverForFile({ env: { LOG_LEVEL: 'silent', TRUST_PROXY: '127.0.0.1' } });
const { guest, clock, mail, sms } = server;

async function codeFor(email: string) {
  await guest.call(requestEmailCode, { body: { email } });
  return mail.codeFor(email);
}
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
async function tryCode(email: string, code: string) {
  const reply = await (await guest.send(verifyCode, { body: { email, code } })).json();
  return reply.token ? 'signed in' : reply.code;
}

// Every limit starts afresh.
beforeEach(() => clock.advance(DAY));

describe('signing in', () => {
  test('by phone reaches one account however the number and code are typed', async () => {
    const ids = new Set();
    for (const phone of ['۰۹۱۲ ۳۴۵ ۶۷۸۹', '+98 912-345-6789']) {
      expect(await guest.call(requestPhoneCode, { body: { phone } })).toEqual({
        expiresInSec: 300,
        resendInSec: 60,
      });
      const code = toPersianDigits(sms.codeFor('+989123456789'));
      const { token, user } = await guest.call(verifyCode, { body: { phone, code } });
      expect(user).toMatchObject({ phone: '+989123456789', email: null, displayName: '', role: 'member' });
      expect(await createClient(server.url, token).call(accountRoutes.me)).toEqual(user);
      ids.add(user.id);
    }
    expect(ids.size).toBe(1);
  });

  test('by e-mail ignores case, spaces and direction marks', async () => {
    await guest.call(requestEmailCode, { body: { email: ' \u200fSara۸۲@Example.com ' } });
    expect(await tryCode('sara82@example.com', mail.codeFor('sara82@example.com'))).toBe('signed in');
  });

  test('stores neither the code nor the token', async () => {
    const email = newEmail();
    const code = await codeFor(email);
    const codes = JSON.stringify(await server.db.selectFrom('signInCodes').selectAll().execute());
    expect(codes).not.toContain(code);
    expect(codes).not.toContain(email);
    const { token } = await guest.call(verifyCode, { body: { email, code } });
    expect(JSON.stringify(await server.db.selectFrom('sessions').selectAll().execute())).not.toContain(token);
  });

  test.each([
    [requestPhoneCode, { phone: '02188776655' }, { phone: 'invalid_phone' }],
    [requestEmailCode, { email: 'a@example.com\r\nBcc: b@example.com' }, { email: 'invalid_email' }],
    [requestEmailCode, { email: '' }, { email: 'required' }],
    [verifyCode, { code: '123456' }, { email: 'required' }],
    [verifyCode, { email: 'a@example.com', code: '123' }, { code: 'invalid_code' }],
    [verifyCode, { email: 'a@example.com', phone: '09120000001', code: '123456' }, { root: 'too_many' }],
  ])('refuses bad input (case %#)', async (route, body, fields) => {
    expect((await guest.refusal(route, { body })).fields).toEqual(fields);
  });

  test('says so when mail is down, and lets the person try again at once', async () => {
    const email = newEmail();
    mail.down = true;
    const refusal = await guest.refusal(requestEmailCode, { body: { email } });
    mail.down = false;
    expect(refusal).toMatchObject({ status: 503, code: 'code_not_sent' });
    expect(await tryCode(email, await codeFor(email))).toBe('signed in');
  });

  test('offers e-mail only where no SMS panel is set up', async () => {
    const plain = await startTestServer({ gateways: { sms: undefined } });
    onTestFinished(plain.stop);
    expect(await guest.call(accountRoutes.config)).toMatchObject({ sms: true });
    expect(await plain.guest.call(accountRoutes.config)).toMatchObject({ sms: false });
    expect((await plain.guest.refusal(requestPhoneCode, { body: { phone: '09120000001' } })).code).toBe(
      'sms_not_set_up',
    );
  });
});

describe('a code', () => {
  test('works once, even when sent several times at the same moment', async () => {
    const email = newEmail();
    const code = await codeFor(email);
    const outcomes = await Promise.all([1, 2, 3].map(() => tryCode(email, code)));
    expect(outcomes.sort()).toEqual(['code_expired', 'code_expired', 'signed in']);
  });

  test('lasts five minutes, and only for its own recipient', async () => {
    const email = newEmail();
    const code = await codeFor(email);
    expect(await tryCode(newEmail(), code)).toBe('code_expired');
    clock.advance(5 * MINUTE);
    expect(await tryCode(email, code)).toBe('code_expired');
  });

  test('takes five tries, however many come at once', async () => {
    const email = newEmail();
    const code = await codeFor(email);
    const outcomes = await Promise.all(Array.from({ length: 12 }, () => tryCode(email, otherThan(code))));
    expect(outcomes.filter((outcome) => outcome === 'code_wrong')).toHaveLength(5);
    expect(await tryCode(email, code)).toBe('code_tries_exceeded');
  });

  test('cannot be guessed at by asking for new ones', async () => {
    const email = newEmail();
    for (let round = 0; round < 4; round++) {
      const wrong = otherThan(await codeFor(email));
      for (let i = 0; i < 5; i++) expect(await tryCode(email, wrong)).toBe('code_wrong');
      clock.advance(MINUTE);
    }
    expect(await tryCode(email, await codeFor(email))).toBe('rate_limited');
    clock.advance(DAY);
    expect(await tryCode(email, await codeFor(email))).toBe('signed in');
  });

  test('goes to one recipient once a minute, ten times an hour and twenty times a day', async () => {
    const email = newEmail();
    await codeFor(email);
    const tooSoon = await guest.refusal(requestEmailCode, { body: { email } });
    expect(tooSoon.code).toBe('rate_limited');
    expect(tooSoon.retryAfterSec).toBeLessThanOrEqual(60);

    for (const total of [10, 20, 20]) {
      for (let i = 0; i < 12; i++) {
        clock.advance(MINUTE);
        await guest.send(requestEmailCode, { body: { email } });
      }
      expect(mail.sentTo(email)).toHaveLength(total);
      clock.advance(HOUR);
    }
  });

  test('goes to a whole campus from one address, but not without end', async () => {
    const ask = async (address: string) =>
      (
        await guest.send(requestEmailCode, {
          body: { email: newEmail() },
          headers: { 'x-forwarded-for': address },
        })
      ).status;
    const statuses = [];
    for (let i = 0; i < 61; i++)
      statuses.push(...(await Promise.all(Array.from({ length: 10 }, () => ask('192.0.2.1')))));
    expect(statuses.filter((status) => status === 200)).toHaveLength(600);
    expect(await ask('192.0.2.2')).toBe(200);
  });
});

describe('a member', () => {
  test('edits the profile, and cannot give themselves a role', async () => {
    const member = await server.signIn();
    const body = { displayName: ' سارا  نیک‌نام ', bio: 'عمران', role: 'moderator' };
    expect(await member.call(accountRoutes.updateMe, { body })).toMatchObject({
      displayName: 'سارا نیک‌نام',
      bio: 'عمران',
      role: 'member',
    });
    expect(await member.call(accountRoutes.updateMe, { body: { bio: '' } })).toMatchObject({
      displayName: 'سارا نیک‌نام',
      bio: null,
    });
  });

  test('shows their own picture to everyone, until they remove it', async () => {
    const [member, other] = [await server.signIn(), await server.signIn()];
    const body = { avatarUrl: (await uploadImage(member)).url };
    expect((await other.refusal(accountRoutes.updateMe, { body })).fields).toEqual({
      avatarUrl: 'upload_missing',
    });
    const { avatarUrl } = await member.call(accountRoutes.updateMe, { body });
    expect((await guest.fetch(avatarUrl!)).ok).toBe(true);
    await member.call(accountRoutes.updateMe, { body: { avatarUrl: null } });
    expect((await guest.fetch(avatarUrl!)).ok).toBe(false);
  });

  test('signs out of one session, on every server', async () => {
    const email = newEmail();
    const [phone, tablet] = [
      await server.signIn('member', { email }),
      await server.signIn('member', { email }),
    ];
    const viaPeer = createClient((await server.startPeer()).url, phone.token);
    await viaPeer.call(accountRoutes.me);
    await phone.call(accountRoutes.signOut);
    expect((await viaPeer.refusal(accountRoutes.me)).status).toBe(401);
    expect((await tablet.call(accountRoutes.me)).email).toBe(email);
  });

  test('adds a phone number and then signs in with it', async () => {
    const member = await server.signIn();
    const phone = '+989350000001';
    await member.call(accountRoutes.requestContactCode, { body: { phone } });
    const body = { phone, code: sms.codeFor(phone) };
    expect((await guest.refusal(verifyCode, { body })).code).toBe('code_expired');
    expect(await member.call(accountRoutes.verifyContact, { body })).toEqual({ ...member.user, phone });

    await guest.call(requestPhoneCode, { body: { phone } });
    expect((await guest.call(verifyCode, { body: { phone, code: sms.codeFor(phone) } })).user.id).toBe(
      member.id,
    );
  });

  test("learns that a contact is someone else's only after proving it", async () => {
    const [member, other] = [await server.signIn(), await server.signIn()];
    const email = other.user.email!;
    await member.call(accountRoutes.requestContactCode, { body: { email } });
    const refusal = await member.refusal(accountRoutes.verifyContact, {
      body: { email, code: mail.codeFor(email) },
    });
    expect(refusal.code).toBe('contact_taken');
  });
});
