import { groupRoutes, peopleRoutes, postRoutes } from '@pargar/contract';
import { everyone, expectAccess, members, onlyOwner, type Outcomes, type Scene } from '../support/access';
import { uploadImage } from '../support/content';
import { foundGroup, publishPost } from '../support/social';

const ofOwner = ({ owner }: Scene) => ({ params: { id: owner.id } });
const someone = async ({ server }: Scene) => (await server.signIn()).id;
const ofSomeone = async (scene: Scene) => ({ params: { id: await someone(scene) } });
const ownPost = async ({ owner }: Scene) => ({ params: { id: (await publishPost(owner)).id } });

const evenSuspended: Outcomes = { ...members, suspended: 'ok' };
const refusedToOthers: Outcomes = {
  ...onlyOwner,
  stranger: 'forbidden',
  team: 'forbidden',
  moderator: 'forbidden',
};

/** The owner's group, and an input that suits each of its routes. `inside` makes the caller a member. */
const ownGroup =
  (isPublic: boolean, inside = false) =>
  async (scene: Scene) => {
    const member = { id: await someone(scene) };
    const { id } = await foundGroup(
      scene.owner,
      { isPublic },
      inside && scene.caller ? [member, scene.caller] : [member],
    );
    return { params: { id, userId: member.id } };
  };
const withBody = (arrange: ReturnType<typeof ownGroup>) => async (scene: Scene) => ({
  ...(await arrange(scene)),
  body: { name: 'نام تازه', userId: await someone(scene) },
});

export const expectations = [
  expectAccess(peopleRoutes.list, everyone),
  expectAccess(peopleRoutes.get, everyone, ofOwner),
  expectAccess(peopleRoutes.followers, everyone, ofOwner),
  expectAccess(peopleRoutes.following, everyone, ofOwner),
  expectAccess(peopleRoutes.follows, members),
  expectAccess(
    peopleRoutes.follow,
    { ...members, owner: 'follow_self', blocked: 'person_unreachable' },
    ({ owner }) => ({ body: { followeeId: owner.id } }),
  ),
  expectAccess(peopleRoutes.unfollow, evenSuspended, ofSomeone),
  expectAccess(peopleRoutes.blocked, members),
  expectAccess(peopleRoutes.block, evenSuspended, async (scene) => ({
    body: { userId: await someone(scene) },
  })),
  expectAccess(peopleRoutes.unblock, evenSuspended, ofSomeone),

  expectAccess(postRoutes.feed, members),
  expectAccess(postRoutes.list, everyone),
  expectAccess(postRoutes.get, { ...everyone, blocked: 'not_found' }, ownPost),
  expectAccess(postRoutes.create, members, async ({ caller, owner }) => ({
    body: { mediaUrls: [(await uploadImage(caller ?? owner)).url] },
  })),
  expectAccess(postRoutes.remove, onlyOwner, ownPost),

  expectAccess(groupRoutes.list, everyone),
  expectAccess(groupRoutes.mine, members),
  expectAccess(groupRoutes.create, members, () => ({ body: { name: 'عمران', isPublic: true } })),
  expectAccess(groupRoutes.get, everyone, ownGroup(true)),
  expectAccess(groupRoutes.get, { ...onlyOwner, guest: 'not_found' }, ownGroup(false)),
  expectAccess(groupRoutes.join, members, ownGroup(true)),
  expectAccess(groupRoutes.join, onlyOwner, ownGroup(false)),
  expectAccess(groupRoutes.leave, evenSuspended, ownGroup(false, true)),
  expectAccess(groupRoutes.leave, { ...onlyOwner, suspended: 'ok' }, ownGroup(false)),
  expectAccess(groupRoutes.members, members, ownGroup(false, true)),
  expectAccess(groupRoutes.members, refusedToOthers, ownGroup(true)),
  expectAccess(groupRoutes.members, onlyOwner, ownGroup(false)),
  ...[groupRoutes.update, groupRoutes.remove, groupRoutes.invite, groupRoutes.removeMember].flatMap(
    (route) => [
      expectAccess(route, onlyOwner, withBody(ownGroup(false))),
      expectAccess(route, refusedToOthers, withBody(ownGroup(false, true))),
    ],
  ),
];
