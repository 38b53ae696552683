import { parsePhone, stripInvisible, toLatinDigits } from '@pargar/persian';
import { z } from 'zod';
import { because } from './errors';
import { limits } from './limits';
import { uploadUrl } from './media';
import { defineRoute } from './route';
import { id, line, optionalText, timestamp } from './values';

export const roles = ['member', 'team', 'moderator'] as const;
export type Role = (typeof roles)[number];

/** An Iranian mobile number in any usual spelling. It comes out as +989…. */
export const phone = line(40)
  .refine((typed) => parsePhone(typed) !== null, because('invalid_phone'))
  .overwrite((typed) => parsePhone(typed) ?? typed);

const asLatin = (typed: string): string => toLatinDigits(stripInvisible(typed)).trim();

export const email = line(254)
  .overwrite(asLatin)
  .toLowerCase()
  .regex(z.regexes.email, because('invalid_email'));

const signInCode = line(20)
  .overwrite((typed) => asLatin(typed).replace(/[ -]/g, ''))
  .regex(/^\d{6}$/, because('invalid_code'));

/** What anyone may see of a person beside something of theirs. */
export const userSummary = z.object({
  id,
  /** Empty until a new member has chosen a name. */
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type UserSummary = z.infer<typeof userSummary>;

/** The signed-in person's own record: the only reply that holds a phone number or an e-mail address. */
export const me = userSummary.extend({
  bio: z.string().nullable(),
  role: z.enum(roles),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  createdAt: timestamp,
  deletionRequested: z.boolean(),
  /** Present while a deletion request stands. */
  erasesAt: timestamp.optional(),
  suspended: z.boolean(),
});
export type Me = z.infer<typeof me>;

export const profileChanges = z.object({
  displayName: line(limits.nameLength).optional(),
  bio: optionalText(limits.bioLength),
  /** One of the caller's uploaded images, or `null` to remove the picture. */
  avatarUrl: uploadUrl.nullish(),
});
export type ProfileChanges = z.infer<typeof profileChanges>;

/** What the operator has set up. */
const serverConfig = z.object({ sms: z.boolean(), payment: z.boolean(), trustSeal: z.boolean() });

const codeSent = z.object({ expiresInSec: z.int(), resendInSec: z.int() });
export type CodeSent = z.infer<typeof codeSent>;

const contact = z
  .object({ phone: phone.optional(), email: email.optional() })
  .refine((given) => given.phone !== undefined || given.email !== undefined, because('required', 'email'))
  .refine((given) => given.phone === undefined || given.email === undefined, because('too_many'));
/** A phone number or an e-mail address, never both. */
export type Contact = z.infer<typeof contact>;

const contactWithCode = contact.safeExtend({ code: signInCode });

export const session = z.object({ token: z.string(), user: me });
export type Session = z.infer<typeof session>;

export const accountRoutes = {
  requestPhoneCode: defineRoute({
    method: 'POST',
    path: '/auth/otp/request',
    access: 'guest',
    body: z.object({ phone }),
    reply: codeSent,
  }),
  requestEmailCode: defineRoute({
    method: 'POST',
    path: '/auth/email',
    access: 'guest',
    body: z.object({ email }),
    reply: codeSent,
  }),
  verifyCode: defineRoute({
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'guest',
    body: contactWithCode,
    reply: session,
  }),
  signOut: defineRoute({ method: 'POST', path: '/auth/sign-out', access: 'member' }),
  me: defineRoute({ method: 'GET', path: '/me', access: 'member', reply: me }),
  updateMe: defineRoute({ method: 'PATCH', path: '/me', access: 'member', body: profileChanges, reply: me }),
  requestContactCode: defineRoute({
    method: 'POST',
    path: '/me/contacts/request',
    access: 'member',
    body: contact,
    reply: codeSent,
  }),
  verifyContact: defineRoute({
    method: 'POST',
    path: '/me/contacts/verify',
    access: 'member',
    body: contactWithCode,
    reply: me,
  }),
  requestDeletion: defineRoute({ method: 'POST', path: '/me/deletion-request', access: 'member', reply: me }),
  withdrawDeletion: defineRoute({
    method: 'DELETE',
    path: '/me/deletion-request',
    access: 'member',
    reply: me,
  }),
  config: defineRoute({ method: 'GET', path: '/config', access: 'guest', reply: serverConfig }),
  health: defineRoute({ method: 'GET', path: '/health', access: 'guest' }),
};
