import { randomUUID } from 'node:crypto';
import { serviceOrderRoutes as routes, type ServiceStatus, teamRoutes } from '@pargar/contract';
import { expectAccess, members, onlyModerator, onlyOwner, onlyTeam, type Scene } from '../support/access';
import { uploadDrawing } from '../support/content';
import { createTeam, QUOTE, serviceOrderAt, translationBody } from '../support/services';

const at = (status: ServiceStatus) => async (scene: Scene) => ({
  params: await serviceOrderAt(status, scene),
  body: { quote: QUOTE, deliverableUrls: [(await uploadDrawing(scene.team)).url] },
});
const ofAnotherTeam = async (scene: Scene) =>
  at('submitted')({ ...scene, team: await scene.server.signIn() });
const read = (arrange: typeof ofAnotherTeam) => async (scene: Scene) => ({
  params: (await arrange(scene)).params,
});

const aTeam = async ({ moderator, team, owner }: Scene) => ({
  params: { ...(await createTeam(moderator, team)), userId: team.id },
  body: { name: randomUUID(), contact: owner.user.email },
});

export const expectations = [
  expectAccess(routes.list, members),
  expectAccess(routes.create, members, async ({ server, owner, caller = owner }) => ({
    body: await translationBody(server, caller),
  })),
  expectAccess(routes.get, { ...members, stranger: 'not_found' }, read(at('submitted'))),
  expectAccess(routes.get, { ...onlyOwner, moderator: 'ok' }, read(ofAnotherTeam)),
  expectAccess(routes.withdraw, onlyOwner, at('submitted')),
  expectAccess(routes.accept, onlyOwner, at('quoted')),
  expectAccess(routes.decline, onlyOwner, at('quoted')),
  expectAccess(routes.close, onlyOwner, at('delivered')),

  expectAccess(routes.teamQueue, onlyTeam),
  expectAccess(routes.teamCounts, onlyTeam),
  expectAccess(routes.quote, onlyTeam, at('submitted')),
  expectAccess(routes.start, onlyTeam, at('accepted')),
  expectAccess(routes.deliver, onlyTeam, at('in_progress')),
  ...[routes.quote, routes.start, routes.deliver].map((route) =>
    expectAccess(route, { ...onlyTeam, team: 'not_found' }, ofAnotherTeam),
  ),

  expectAccess(routes.queue, onlyModerator),
  expectAccess(routes.counts, onlyModerator),
  expectAccess(routes.assign, onlyModerator, async (scene) => ({
    ...(await ofAnotherTeam(scene)),
    body: { teamId: (await createTeam(scene.moderator, scene.team)).id },
  })),
  expectAccess(routes.stop, onlyModerator, async (scene) => ({
    params: await serviceOrderAt('submitted', scene),
    body: { reason: 'تیمی برای این کار نداریم.' },
  })),

  expectAccess(teamRoutes.list, onlyModerator),
  ...[
    teamRoutes.create,
    teamRoutes.rename,
    teamRoutes.remove,
    teamRoutes.addMember,
    teamRoutes.removeMember,
  ].map((route) => expectAccess(route, onlyModerator, aTeam)),
];
