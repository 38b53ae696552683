import type { Route } from '@pargar/contract';
import { expect, test } from 'vitest';
import { type Caller, callers, type Expectation } from './support/access';
import { expectations, expectationsOf, nameOf, servedRoutes, setScene } from './support/scenes';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();

test('every route has an expectation, and every expectation a route', () => {
  expect(new Set(expectations.map(({ route }) => nameOf(route)))).toEqual(new Set(servedRoutes.map(nameOf)));
});

const setSuspendedAt = ({ id }: { id: string }, suspendedAt: string | null) =>
  server.db.updateTable('users').set({ suspendedAt }).where('id', '=', id).execute();

/** A scene serves caller after caller, until a write succeeds. */
async function outcomesOf(route: Route, expectation: Expectation, inOrder: Caller[]) {
  const outcomes: Record<string, string> = {};
  let scene: Awaited<ReturnType<typeof setScene>> | undefined;
  for (const who of inOrder) {
    if (!scene?.suitsAnyCaller) scene = await setScene(server, route, expectation, who);
    const { people, input } = scene;
    if (who === 'suspended') await setSuspendedAt(people.suspended, server.clock.iso());
    const block = { blockerId: people.owner.id, blockedId: people.blocked.id, createdAt: server.clock.iso() };
    if (who === 'blocked') await server.db.insertInto('blocks').values(block).execute();
    const response = await (people[who] ?? server.guest).send(route, input);
    const text = await response.text();
    outcomes[who] = response.status < 400 ? 'ok' : JSON.parse(text).code;
    if (who === 'suspended') await setSuspendedAt(people.suspended, null);
    if (who === 'blocked')
      await server.db.deleteFrom('blocks').where('blockerId', '=', block.blockerId).execute();
    if (outcomes[who] === 'ok' && route.method !== 'GET') scene = undefined;
  }
  return outcomes;
}

test.each(servedRoutes.map((route) => [nameOf(route), route] as const))(
  '%s answers each caller as expected',
  async (_, route) => {
    expect(expectationsOf(route)).not.toEqual([]);
    for (const expectation of expectationsOf(route)) {
      const { outcomes } = expectation;
      const staysOpen = route.access === 'guest' || (route.access === 'member' && route.method === 'GET');
      const expected = {
        suspended: staysOpen ? outcomes.owner : 'account_suspended',
        blocked: outcomes.stranger,
        ...outcomes,
      };
      const refusedFirst = callers.toSorted((a, b) => +(expected[a] === 'ok') - +(expected[b] === 'ok'));
      expect(await outcomesOf(route, expectation, refusedFirst)).toEqual(expected);
    }
  },
);
