import type { Role } from '@pargar/contract';

export interface Login {
  role: Role;
  email: string;
  displayName: string;
}

/** They sign in as anyone does, with a code that the catcher shows. */
export const testLogins = {
  member: { role: 'member', email: 'member@pargar.test', displayName: 'دانشجوی نمونه' },
  employer: { role: 'member', email: 'employer@pargar.test', displayName: 'کارفرمای نمونه' },
  seller: { role: 'member', email: 'seller@pargar.test', displayName: 'فروشندهٔ نمونه' },
  team: { role: 'team', email: 'team@pargar.test', displayName: 'مترجم نمونه' },
  moderator: { role: 'moderator', email: 'moderator@pargar.test', displayName: 'ناظر پرگار' },
} satisfies Record<string, Login>;
