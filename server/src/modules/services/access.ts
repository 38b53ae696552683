import { type Expression, sql, type SqlBool } from 'kysely';
import type { SignedInUser } from '../../http/access';
import { defineMediaHolder, type HolderRules } from '../media/service';

export type Party = 'customer' | 'team' | 'moderator';

/** For a query on `service_orders`: whether the user is this party to the order. Suspended staff are no party. */
export function isParty(user: SignedInUser, party: Party): Expression<SqlBool> {
  if (party === 'customer') return sql`service_orders.user_id = ${user.id}`;
  if (user.role !== party || user.suspended) return sql`false`;
  return party === 'moderator'
    ? sql`true`
    : sql`service_orders.team_id in (select team_id from team_members where user_id = ${user.id})`;
}

export function isAnyParty(user: SignedInUser): Expression<SqlBool> {
  return sql`(${isParty(user, 'customer')} or ${isParty(user, 'team')} or ${isParty(user, 'moderator')})`;
}

const mayOpen: HolderRules['mayOpen'] = async ({ db }, user, orderIds) => {
  const theirs = db
    .selectFrom('serviceOrders')
    .select('id')
    .where('id', 'in', orderIds)
    .where(isAnyParty(user));
  return (await theirs.limit(1).executeTakeFirst()) !== undefined;
};

export const customerFiles = defineMediaHolder({ type: 'service_file', mayOpen });
export const deliveredFiles = defineMediaHolder({
  type: 'service_deliverable',
  mayOpen,
  outlivesUploader: true,
});
