import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Route } from '@pargar/contract';
import { modules } from '../../../server/src/modules';
import type { Caller, Expectation } from './access';
import type { TestServer } from './testServer';

const folder = join(import.meta.dirname, '../access');
const areas = await Promise.all(readdirSync(folder).map((file) => import(join(folder, file))));

/** Each area states its own in access/<area>.ts. */
export const expectations: Expectation[] = areas.flatMap((area) => area.expectations);

/** The server refuses to start with a route that is not in this table. */
export const servedRoutes = modules.flatMap((module) => module.routes.map(({ route }) => route));

export const nameOf = ({ method, path }: Expectation['route']) => `${method} ${path}`;

export const expectationsOf = (route: Route) =>
  expectations.filter((expectation) => nameOf(expectation.route) === nameOf(route));

/** New people, and whatever a call by `who` needs. */
export async function setScene(server: TestServer, route: Route, { arrange }: Expectation, who: Caller) {
  const [stranger, owner, team, moderator] = await Promise.all([
    server.signIn(),
    server.signIn(),
    server.signIn('team'),
    server.signIn('moderator'),
  ]);
  const suspended = { guest: owner, member: owner, team, moderator }[route.access];
  const people = { guest: undefined, stranger, owner, team, moderator, suspended, blocked: stranger };
  let suitsAnyCaller = true;
  const input = await arrange?.({
    server,
    owner,
    team,
    moderator,
    get caller() {
      suitsAnyCaller = false;
      return people[who];
    },
  });
  return { people, input: input ?? {}, suitsAnyCaller };
}
