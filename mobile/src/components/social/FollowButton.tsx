import { nameOrUnnamed, peopleRoutes, type PersonSummary } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { patchItems, patchReplies } from '../../services/cachePatches';
import { peopleStrings as words } from '../../strings/social';
import { Button } from '../common';

const listsOfPeople = [peopleRoutes.list, peopleRoutes.followers, peopleRoutes.following];

interface Props {
  person: PersonSummary;
  /** The large form, for a profile. */
  main?: boolean;
  onChanged?: () => void;
}

export function FollowButton({ person, main, onChanged }: Props): ReactElement {
  const { id, following } = person;
  const dispatch = useAppDispatch();
  const [follow, unfollow] = [useWrite(peopleRoutes.follow), useWrite(peopleRoutes.unfollow)];

  async function toggle(): Promise<void> {
    const { ok } = await (following
      ? unfollow.send({ params: { id } })
      : follow.send({ body: { followeeId: id } }));
    if (!ok) return;
    // On a slow link the refetch comes too late for the button.
    const mark = (shown: PersonSummary): void => {
      if (shown.id === id) shown.following = !following;
    };
    dispatch(patchReplies(peopleRoutes.get, mark));
    for (const list of listsOfPeople) dispatch(patchItems(list, mark));
    onChanged?.();
  }

  const icon = following ? 'checkmark' : 'person-add-outline';
  return (
    <Button
      label={following ? words.following : words.follow}
      spokenLabel={(following ? words.unfollowOf : words.followOf)(nameOrUnnamed(person.displayName))}
      variant={following ? 'secondary' : main ? 'primary' : 'tinted'}
      icon={main ? icon : undefined}
      small={!main}
      flex={main}
      loading={follow.pending || unfollow.pending}
      onPress={toggle}
    />
  );
}
