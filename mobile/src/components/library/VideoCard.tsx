import type { VideoSummary } from '@pargar/contract';
import { formatDuration, formatRelative } from '@pargar/persian';
import { memo, type ReactElement } from 'react';
import { useMediaUrl } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { ListCard, Picture } from '../common';

export const VideoCard = memo(function VideoCard({ video }: { video: VideoSummary }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard
      title={video.title}
      facts={[video.categoryName, video.publishedAt && formatRelative(video.publishedAt, Date.now())]}
      leading={
        <Picture
          uri={useMediaUrl(video.thumbUrl)}
          icon="play-circle-outline"
          hue="orange"
          width={112}
          ratio={16 / 9}
        />
      }
      tags={[{ label: formatDuration(video.durationSec), icon: 'play', hue: 'orange' }]}
      onPress={() => navigation.navigate('Video', { id: video.id })}
    />
  );
});
