import { magazineRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import type { Action } from '../../components/common';
import { MagazineCard } from '../../components/library/MagazineCard';
import { useList } from '../../hooks/useList';
import { useUser } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { magazineStrings as words } from '../../strings/library';
import { type SegmentProps, Shelf, useShelfFilters } from './Shelf';

export function MagazinesSegment(search: SegmentProps): ReactElement {
  const filters = useShelfFilters(search);
  const navigation = useAppNavigation();
  const isModerator = useUser()?.role === 'moderator';
  const list = useList(magazineRoutes.list, { query: filters.query }, { keepPrevious: Boolean(search.text) });
  const publish: Action = {
    label: words.publish,
    icon: 'add',
    onPress: () => navigation.navigate('MagazineForm'),
  };
  return (
    <Shelf
      section="magazine"
      list={list}
      filters={filters}
      searchLabel={words.search}
      columns={2}
      renderItem={(issue) => <MagazineCard issue={issue} />}
      empty={{
        icon: 'newspaper-outline',
        hue: 'emerald',
        title: words.emptyTitle,
        hint: words.emptyHint,
        action: isModerator ? publish : undefined,
      }}
    />
  );
}
