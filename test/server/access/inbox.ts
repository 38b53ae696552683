import { randomUUID } from 'node:crypto';
import { inboxRoutes } from '@pargar/contract';
import { notify } from '../../../server/src/modules/inbox/service';
import { expectAccess, members, onlyOwner, type Scene } from '../support/access';

async function ownItemId({ server, owner }: Scene) {
  await notify(server.ctx, owner.id, {
    type: 'submission_published',
    submissionId: randomUUID(),
    kind: 'job',
    title: 'نقشه‌کش',
  });
  return (await owner.call(inboxRoutes.list)).items[0]!.id;
}

export const expectations = [
  expectAccess(inboxRoutes.list, members),
  expectAccess(inboxRoutes.unread, members),
  expectAccess(inboxRoutes.markRead, { ...onlyOwner, suspended: 'ok' }, async (scene) => ({
    params: { id: await ownItemId(scene) },
  })),
  expectAccess(inboxRoutes.markReadUpTo, { ...onlyOwner, suspended: 'ok' }, async (scene) => ({
    body: { upToId: await ownItemId(scene) },
  })),
];
