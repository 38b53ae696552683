import type { Route, Submitted } from '@pargar/contract';
import { everyone, expectAccess, members, onlyOwner, type Scene } from './access';
import { approve } from './content';

type KindRoutes = Record<'list' | 'get' | 'create' | 'update' | 'remove', Route>;

/** The expectations that hold for the five routes of every kind of submission. */
export function expectSubmissionAccess(
  routes: KindRoutes,
  bodyOf: (scene: Scene) => object | Promise<object>,
) {
  const submitted = (publish: boolean) => async (scene: Scene) => {
    const response = await scene.owner.send(routes.create, { body: await bodyOf(scene) });
    const item = (await response.json()) as Submitted;
    if (publish) await approve(scene.moderator, item);
    return { params: { id: item.id } };
  };
  const othersForbidden = {
    ...members,
    stranger: 'forbidden',
    team: 'forbidden',
    moderator: 'forbidden',
  } as const;
  return [
    expectAccess(routes.list, everyone),
    expectAccess(routes.get, everyone, submitted(true)),
    expectAccess(routes.get, { ...onlyOwner, guest: 'not_found', moderator: 'ok' }, submitted(false)),
    expectAccess(routes.create, members, async (scene) => ({
      body: await bodyOf({ ...scene, owner: scene.caller ?? scene.owner }),
    })),
    expectAccess(routes.update, othersForbidden, submitted(true)),
    expectAccess(routes.remove, onlyOwner, submitted(false)),
  ];
}
