import { describe, expect, test } from 'vitest';
import { modules } from '../../server/src/modules';
import { type Caller, callers, type Expectation } from './support/access';
import { serverForFile } from './support/serverForFile';

// Each area states its own in access/<area>.ts.
const expectations = Object.values(
  import.meta.glob<Expectation[]>('./access/*.ts', { eager: true, import: 'expectations' }),
).flat();

// The server refuses to start with a route that is not in this table.
const routes = modules.flatMap((module) => module.routes.map(({ route }) => route));
const nameOf = ({ method, path }: Expectation['route']) => `${method} ${path}`;

const server = await serverForFile();

test('every route has an expectation, and every expectation a route', () => {
  expect(new Set(expectations.map(({ route }) => nameOf(route)))).toEqual(new Set(routes.map(nameOf)));
});

describe.each(routes)('$method $path', (route) => {
  async function outcomeFor(who: Caller, arrange: Expectation['arrange']) {
    const [owner, team, moderator] = await Promise.all([
      server.signIn(),
      server.signIn('team'),
      server.signIn('moderator'),
    ]);
    const suspended = { guest: owner, member: owner, team, moderator }[route.access];
    const caller =
      who === 'stranger'
        ? await server.signIn()
        : { guest: undefined, owner, suspended, team, moderator }[who];
    const input = await arrange?.({ server, owner, team, moderator, caller });
    if (who === 'suspended') {
      await server.db
        .updateTable('users')
        .set({ suspendedAt: server.clock.iso() })
        .where('id', '=', suspended.id)
        .execute();
    }
    const response = await (caller ?? server.guest).send(route, input);
    const text = await response.text();
    return response.status < 400 ? 'ok' : JSON.parse(text).code;
  }

  const stated = expectations.filter((expectation) => nameOf(expectation.route) === nameOf(route));

  test('answers each caller as expected', async () => {
    expect(stated).not.toEqual([]);
    for (const { outcomes, arrange } of stated) {
      const staysOpen = route.access === 'guest' || (route.access === 'member' && route.method === 'GET');
      const actual: Record<string, string> = {};
      for (const who of callers) actual[who] = await outcomeFor(who, arrange);
      expect(actual).toEqual({
        suspended: staysOpen ? outcomes.owner : 'account_suspended',
        ...outcomes,
      });
    }
  });
});
