import { groupRoutes, peopleRoutes, postRoutes, reportRoutes } from '@pargar/contract';
import { expect } from 'vitest';
import { type Footprint, personal } from '../support/erasure';
import { eventsOf } from '../support/jobs';
import { block, follow, foundGroup, idsOf, invite, publishPost } from '../support/social';

export const footprint: Footprint = async ({ server, person, other }) => {
  await follow(person, other);
  await follow(other, person);
  await block(person, await server.signIn());
  await block(await server.signIn(), person);
  const [own, theirs] = [await publishPost(person, personal.words), await publishPost(other)];
  await other.call(reportRoutes.create, { body: { targetType: 'post', targetId: own.id, concern: 'spam' } });

  const described = { description: `${personal.words} ${personal.phone}`, isPublic: true };
  const [shared, abandoned] = [
    await foundGroup(person, described),
    await foundGroup(person, { ...described, name: `کلاس ${personal.name}` }, [other]),
  ];
  await other.call(groupRoutes.join, { params: shared.params });
  await person.call(groupRoutes.leave, { params: abandoned.params });
  const guest = await server.signIn();
  await invite(other, abandoned, guest);
  await guest.call(reportRoutes.create, {
    body: { targetType: 'group', targetId: abandoned.id, concern: 'spam' },
  });
  await guest.call(groupRoutes.leave, { params: abandoned.params });
  const bequeathed = await foundGroup(person, { name: `تدریس ${personal.phone}` }, [other]);
  const renamed = await foundGroup(person, { name: personal.name }, [other]);
  await person.call(groupRoutes.leave, { params: renamed.params });
  await other.call(groupRoutes.update, { params: renamed.params, body: { name: 'نام تازه' } });
  const lonely = await foundGroup(person, { name: personal.name, isPublic: true });
  await person.call(groupRoutes.remove, {
    params: (await foundGroup(person, { name: personal.name }, [other])).params,
  });
  const joined = await foundGroup(other, { description: 'می‌ماند' }, [person]);

  return async () => {
    expect(idsOf(await other.call(postRoutes.feed))).toEqual([theirs.id]);
    expect(await other.call(peopleRoutes.get, { params: other })).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
    for (const { params } of [shared, abandoned, joined]) {
      expect(await other.call(groupRoutes.get, { params })).toMatchObject({
        ownerId: other.id,
        memberIds: [other.id],
        description: params.id === joined.id ? 'می‌ماند' : null,
      });
    }
    const names = [shared, renamed, abandoned, bequeathed].map(
      async ({ params }) => (await other.call(groupRoutes.get, { params })).name,
    );
    expect(await Promise.all(names)).toEqual([shared.name, 'نام تازه', 'گروه بی‌نام', 'گروه بی‌نام']);
    expect(await eventsOf(other, 'group_inherited')).toHaveLength(2);
    expect(await other.refusal(groupRoutes.get, lonely)).toMatchObject({ code: 'not_found' });
  };
};
