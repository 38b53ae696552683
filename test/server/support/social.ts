import { type GroupInput, groupRoutes, peopleRoutes, postRoutes } from '@pargar/contract';
import type { Client } from '../../../dev/apiClient';
import { uploadImage } from './content';

type Named = { id: string };

export const idsOf = ({ items }: { items: Named[] }) => items.map(({ id }) => id);

export const publishPost = async (author: Client, caption = 'بتن‌ریزی سقف دوم', mediaUrls?: string[]) =>
  author.call(postRoutes.create, {
    body: { caption, mediaUrls: mediaUrls ?? [(await uploadImage(author)).url] },
  });

export const follow = (follower: Client, { id }: Named) =>
  follower.call(peopleRoutes.follow, { body: { followeeId: id } });

export const block = (blocker: Client, { id }: Named) =>
  blocker.call(peopleRoutes.block, { body: { userId: id } });

export const invite = (owner: Client, group: Named, { id }: Named) =>
  owner.call(groupRoutes.invite, { params: { id: group.id }, body: { userId: id } });

/** A private group, unless `given` says otherwise. */
export async function foundGroup(owner: Client, given: Partial<GroupInput> = {}, invited: Named[] = []) {
  const group = await owner.call(groupRoutes.create, {
    body: { name: 'پروژهٔ فولاد', isPublic: false, ...given },
  });
  for (const person of invited) await invite(owner, group, person);
  return { ...group, params: { id: group.id } };
}
