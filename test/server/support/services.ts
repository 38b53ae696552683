import { randomUUID } from 'node:crypto';
import { serviceOrderRoutes as routes, type ServiceStatus, teamRoutes } from '@pargar/contract';
import { addDays, tehranDay } from '@pargar/persian';
import type { Scene } from './access';
import { uploadDrawing } from './content';
import type { Person, TestServer } from './testServer';

export const QUOTE = 25_000_000;

export async function createTeam(moderator: Person, ...members: Person[]) {
  const team = await moderator.call(teamRoutes.create, { body: { name: randomUUID() } });
  for (const { user } of members)
    await moderator.call(teamRoutes.addMember, {
      params: team,
      body: { contact: user.email ?? user.phone! },
    });
  return team;
}

export const translationBody = async (server: TestServer, customer: Person) => ({
  kind: 'translation' as const,
  fromLang: 'en',
  toLang: 'fa',
  fileUrls: [(await uploadDrawing(customer)).url],
  deadline: addDays(tehranDay(server.clock.now()), 7),
});

/** A translation for `owner`, assigned to a new team and taken as far as `status`. */
export async function serviceOrderAt(status: ServiceStatus, { server, owner, moderator, team }: Scene) {
  const params = await owner.call(routes.create, { body: await translationBody(server, owner) });
  const steps = [
    async () =>
      moderator.call(routes.assign, { params, body: { teamId: (await createTeam(moderator, team)).id } }),
    () => team.call(routes.quote, { params, body: { quote: QUOTE } }),
    () => owner.call(routes.accept, { params, body: { quote: QUOTE } }),
    () => team.call(routes.start, { params }),
    async () =>
      team.call(routes.deliver, { params, body: { deliverableUrls: [(await uploadDrawing(team)).url] } }),
    () => owner.call(routes.close, { params }),
  ];
  for (const step of steps) if ((await step()).status === status) break;
  return owner.call(routes.get, { params });
}
