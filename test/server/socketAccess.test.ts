import { type ClientEventName, clientEvents, moderationRoutes } from '@pargar/contract';
import { expect, test } from 'vitest';
import { modules } from '../../server/src/modules';
import { callers, onlyOwner } from './support/access';
import { serverForFile } from './support/serverForFile';
import { connectSocket, validEvents } from './support/socket';

const server = await serverForFile();

/** `blocked` is the owner after `peer` has blocked them, and `blocker` the owner after blocking `peer`. */
const socketCallers = [...callers, 'blocker'] as const;

const expectations: Record<ClientEventName, Record<(typeof socketCallers)[number], string>> = {
  'message:send': {
    ...onlyOwner,
    suspended: 'account_suspended',
    blocked: 'chat_closed',
    blocker: 'chat_closed',
  },
};

test('every socket event is served and has an expectation', () => {
  const declared = new Set(Object.keys(clientEvents));
  expect(new Set(modules.flatMap(({ events = [] }) => events.map(({ name }) => name)))).toEqual(declared);
  expect(new Set(Object.keys(expectations))).toEqual(declared);
});

test.each(Object.entries(expectations))('%s answers each caller as expected', async (name, outcomes) => {
  async function outcomeFor(who: (typeof socketCallers)[number]) {
    const [owner, peer, moderator] = [
      await server.signIn(),
      await server.signIn(),
      await server.signIn('moderator'),
    ];
    const others = {
      guest: {},
      stranger: await server.signIn(),
      team: await server.signIn('team'),
      moderator,
    };
    const payload = await validEvents[name as ClientEventName](owner, peer);
    const link = await connectSocket(server, new Map(Object.entries(others)).get(who) ?? owner).catch(
      (error: Error) => error,
    );
    if (link instanceof Error) return link.message;

    // After connecting, since each must hold for a socket that is open already.
    if (who === 'suspended')
      await moderator.call(moderationRoutes.suspend, { params: owner, body: { reason: 'آزار' } });
    if (who === 'blocked' || who === 'blocker') {
      const [blockerId, blockedId] = who === 'blocker' ? [owner.id, peer.id] : [peer.id, owner.id];
      await server.db
        .insertInto('blocks')
        .values({ blockerId, blockedId, createdAt: server.clock.iso() })
        .execute();
    }
    return (await link.socket.emitWithAck(name, payload)).code ?? 'ok';
  }

  const actual: Record<string, string> = {};
  for (const who of socketCallers) actual[who] = await outcomeFor(who);
  expect(actual).toEqual(outcomes);
});
