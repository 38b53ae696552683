import { accountRoutes } from '@pargar/contract';
import { HOUR } from '../../clock';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { redeemCode, sendCode } from './codes';
import { getMe, setContact, signIn, signOut, updateProfile } from './service';

// Sending waits on a gateway, and a wrong try must count although it is refused.
const ownTransactions = { transaction: false } as const;

export const accountsModule: Module = {
  routes: [
    serve(
      accountRoutes.requestPhoneCode,
      (ctx, { body, ip }) => sendCode(ctx, { contact: body }, ip),
      ownTransactions,
    ),
    serve(
      accountRoutes.requestEmailCode,
      (ctx, { body, ip }) => sendCode(ctx, { contact: body }, ip),
      ownTransactions,
    ),
    serve(
      accountRoutes.verifyCode,
      (ctx, { body: { code, ...contact } }) =>
        redeemCode(ctx, { contact }, code, (inner) => signIn(inner, contact)),
      ownTransactions,
    ),
    serve(accountRoutes.signOut, (ctx, { user }) => signOut(ctx, user), { openToSuspended: true }),

    serve(accountRoutes.me, (ctx, { user }) => getMe(ctx, user.id)),
    serve(accountRoutes.updateMe, (ctx, { user, body }) => updateProfile(ctx, user.id, body)),
    serve(
      accountRoutes.requestContactCode,
      (ctx, { user, body, ip }) => sendCode(ctx, { contact: body, userId: user.id }, ip),
      { ...ownTransactions, rateLimit: { name: 'codes for a new contact', max: 10, perMs: HOUR } },
    ),
    serve(
      accountRoutes.verifyContact,
      (ctx, { user, body: { code, ...contact } }) =>
        redeemCode(ctx, { contact, userId: user.id }, code, (inner) => setContact(inner, user.id, contact)),
      ownTransactions,
    ),
  ],
};
