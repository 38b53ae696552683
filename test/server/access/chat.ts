import { chatRoutes } from '@pargar/contract';
import { expectAccess, members, onlyOwner, type Scene } from '../support/access';

async function ownConversation({ server, owner }: Scene) {
  const { id } = await owner.call(chatRoutes.open, { body: { userId: (await server.signIn()).id } });
  return { params: { id } };
}

export const expectations = [
  expectAccess(chatRoutes.list, members),
  expectAccess(chatRoutes.unread, members),
  expectAccess(chatRoutes.open, members, async ({ server }) => ({
    body: { userId: (await server.signIn()).id },
  })),
  expectAccess(chatRoutes.get, onlyOwner, ownConversation),
  expectAccess(chatRoutes.messages, onlyOwner, ownConversation),
  expectAccess(chatRoutes.markRead, { ...onlyOwner, suspended: 'ok' }, async (scene) => ({
    ...(await ownConversation(scene)),
    body: { seq: 0 },
  })),
];
