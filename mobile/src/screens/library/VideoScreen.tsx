import { videoRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { Loaded, Screen, SectionTitle } from '../../components/common';
import { VideoCard } from '../../components/library/VideoCard';
import { VideoDetails } from '../../components/library/VideoDetails';
import { ItemActions } from '../../components/reports/ItemActions';
import { StandingNotice } from '../../components/submissions/StandingNotice';
import { useRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/routes';
import { videoStrings as words } from '../../strings/library';

export function VideoScreen({ route: { params } }: ScreenProps<'Video'>): ReactElement {
  const query = useRead(videoRoutes.get, { params });
  const related = useRead(videoRoutes.related, { params }).data?.items ?? [];
  return (
    <Screen
      title={words.name}
      actions={<ItemActions type="video" item={query.data} ownerId={query.data?.submitterId} />}
      scroll
      refresh={query}
    >
      <Loaded query={query}>
        {(video) => (
          <>
            <StandingNotice item={video} />
            <VideoDetails video={video} />
            {related.length > 0 && <SectionTitle title={words.related} />}
            {related.map((other) => (
              <VideoCard key={other.id} video={other} />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
