import { randomInt } from 'node:crypto';
import { accountRoutes } from '@pargar/contract';
import { everyone, expectAccess, members } from '../support/access';
import { newEmail } from '../support/testServer';

export const expectations = [
  expectAccess(accountRoutes.health, everyone),
  expectAccess(accountRoutes.config, everyone),
  expectAccess({ method: 'GET', path: '/openapi.json' }, everyone),

  expectAccess(accountRoutes.requestPhoneCode, everyone, () => ({
    body: { phone: `09${randomInt(1e8, 1e9)}` },
  })),
  expectAccess(accountRoutes.requestEmailCode, everyone, () => ({ body: { email: newEmail() } })),
  expectAccess(accountRoutes.verifyCode, everyone, async ({ server }) => {
    const email = newEmail();
    await server.guest.call(accountRoutes.requestEmailCode, { body: { email } });
    return { body: { email, code: server.mail.codeFor(email) } };
  }),
  expectAccess(accountRoutes.signOut, { ...members, suspended: 'ok' }),

  expectAccess(accountRoutes.me, members),
  expectAccess(accountRoutes.updateMe, members, () => ({ body: { bio: 'دانشجوی عمران' } })),
  expectAccess(accountRoutes.requestContactCode, members, () => ({ body: { email: newEmail() } })),
  // A code for adding a contact works only for the member who asked for it.
  expectAccess(
    accountRoutes.verifyContact,
    { ...members, stranger: 'code_expired', team: 'code_expired', moderator: 'code_expired' },
    async ({ server, owner }) => {
      const email = newEmail();
      await owner.call(accountRoutes.requestContactCode, { body: { email } });
      return { body: { email, code: server.mail.codeFor(email) } };
    },
  ),
];
