import { z } from 'zod';
import { email, phone, userSummary } from './accounts';
import { because } from './errors';
import { limits } from './limits';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { id, idParams, line } from './values';

export const team = z.object({ id, name: z.string(), members: z.array(userSummary), openOrders: z.int() });
export type Team = z.infer<typeof team>;

export const teamInput = z.object({ name: line(limits.nameLength) });

const contact = z.union([phone, email]);

/** `contact` is the phone number or the e-mail address that the person signs in with. */
export const teamMemberInput = z.object({
  contact: line(254)
    .refine((typed) => contact.safeParse(typed).success, because('invalid_contact'))
    .overwrite((typed) => contact.safeParse(typed).data ?? typed),
});

const ofTeam = { access: 'moderator', params: idParams } as const;

export const teamRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/teams',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(team),
  }),
  create: defineRoute({ method: 'POST', path: '/teams', access: 'moderator', body: teamInput, reply: team }),
  rename: defineRoute({ ...ofTeam, method: 'PATCH', path: '/teams/:id', body: teamInput, reply: team }),
  remove: defineRoute({ ...ofTeam, method: 'DELETE', path: '/teams/:id' }),
  /** Gives the person the `team` role, which they keep while they are in any team. */
  addMember: defineRoute({
    ...ofTeam,
    method: 'POST',
    path: '/teams/:id/members',
    body: teamMemberInput,
    reply: team,
  }),
  removeMember: defineRoute({
    ...ofTeam,
    method: 'DELETE',
    path: '/teams/:id/members/:userId',
    params: idParams.extend({ userId: id }),
  }),
};
