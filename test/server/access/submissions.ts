import { submissionRoutes } from '@pargar/contract';
import { expectAccess, members, onlyModerator, onlyOwner, type Scene } from '../support/access';
import { submitMaterial } from '../support/content';

const pending = async ({ owner }: Scene) => ({ params: await submitMaterial(owner) });
const decision = async (scene: Scene) => ({
  ...(await pending(scene)),
  body: { version: 1, reason: 'تکراری است' },
});

export const expectations = [
  expectAccess(submissionRoutes.mine, members),
  expectAccess(submissionRoutes.withdraw, onlyOwner, pending),
  expectAccess(submissionRoutes.remove, onlyOwner, pending),
  expectAccess(submissionRoutes.queue, onlyModerator),
  expectAccess(submissionRoutes.queueCounts, onlyModerator),
  expectAccess(submissionRoutes.approve, onlyModerator, decision),
  expectAccess(submissionRoutes.reject, onlyModerator, decision),
  expectAccess(submissionRoutes.takeDown, onlyModerator, decision),
];
