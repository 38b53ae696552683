import { videoRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { VideoCard } from '../../components/library/VideoCard';
import { useStartSubmission } from '../../components/submissions/useStartSubmission';
import { useList } from '../../hooks/useList';
import { videoStrings as words } from '../../strings/library';
import { type SegmentProps, Shelf, useShelfFilters } from './Shelf';

export function VideosSegment(search: SegmentProps): ReactElement {
  const filters = useShelfFilters(search);
  const startSubmission = useStartSubmission();
  const list = useList(videoRoutes.list, { query: filters.query }, { keepPrevious: Boolean(search.text) });
  return (
    <Shelf
      section="video"
      list={list}
      filters={filters}
      searchLabel={words.search}
      renderItem={(video) => <VideoCard video={video} />}
      empty={{
        icon: 'videocam-outline',
        hue: 'orange',
        title: words.emptyTitle,
        hint: words.emptyHint,
        action: { label: words.submit, icon: 'add', onPress: () => startSubmission('video') },
      }}
    />
  );
}
