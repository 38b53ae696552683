import { accountRoutes, moderationRoutes, reportRoutes, suggestionRoutes } from '@pargar/contract';
import { everyone, expectAccess, members, onlyModerator, type Scene } from '../support/access';
import { approve, submitMaterial } from '../support/content';

const body = { reason: 'تکراری است' };

const published = async ({ server, moderator }: Scene) =>
  approve(moderator, await submitMaterial(await server.signIn()));
const complaint = async (scene: Scene) => ({
  body: { ...body, targetType: 'material' as const, targetId: (await published(scene)).id },
});

async function openCase(scene: Scene) {
  const { caseId } = await scene.owner.call(reportRoutes.create, await complaint(scene));
  return { params: { id: caseId } };
}
const decision = async (scene: Scene) => ({ ...(await openCase(scene)), body });
const idea = { body: { text: 'جدول میلگرد را هم اضافه کنید' } };

export const expectations = [
  expectAccess(reportRoutes.create, members, complaint),
  expectAccess(reportRoutes.mine, members),
  expectAccess(reportRoutes.queue, onlyModerator),
  expectAccess(reportRoutes.get, onlyModerator, openCase),
  expectAccess(reportRoutes.takeDown, onlyModerator, decision),
  expectAccess(reportRoutes.dismiss, onlyModerator, decision),

  expectAccess({ method: 'GET', path: '/s/logo.png' }, everyone),
  expectAccess({ method: 'GET', path: '/s/:path/:id' }, everyone, async (scene) => ({
    params: { path: 'materials', id: (await published(scene)).id },
  })),

  expectAccess(moderationRoutes.counts, onlyModerator),
  expectAccess(moderationRoutes.suspensions, onlyModerator),
  expectAccess(moderationRoutes.suspend, onlyModerator, ({ owner }) => ({ params: { id: owner.id }, body })),
  expectAccess(moderationRoutes.reinstate, onlyModerator, async ({ server, moderator }) => {
    const input = { params: { id: (await server.signIn()).id }, body };
    await moderator.call(moderationRoutes.suspend, input);
    return input;
  }),

  expectAccess(suggestionRoutes.create, members, () => idea),
  expectAccess(suggestionRoutes.mine, members),
  expectAccess(suggestionRoutes.queue, onlyModerator),
  expectAccess(suggestionRoutes.review, onlyModerator, async ({ owner }) => ({
    params: await owner.call(suggestionRoutes.create, idea),
    body: {},
  })),

  expectAccess(accountRoutes.requestDeletion, { ...members, suspended: 'ok' }),
  expectAccess(accountRoutes.withdrawDeletion, { ...members, suspended: 'ok' }),
];
