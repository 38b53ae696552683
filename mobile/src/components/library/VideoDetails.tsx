import type { Video } from '@pargar/contract';
import { formatBytes, formatDuration } from '@pargar/persian';
import { memo, type ReactElement } from 'react';
import { libraryStrings, videoStrings } from '../../strings/library';
import { Badge, FactTiles, Row, Text } from '../common';
import { VideoPlayer } from '../video/VideoPlayer';
import { Description } from './Description';

export const VideoDetails = memo(function VideoDetails({ video }: { video: Video }): ReactElement {
  return (
    <>
      <VideoPlayer url={video.streamUrl} posterUrl={video.posterUrl} title={video.title} />
      <Text role="heading" variant="header" selectable>
        {video.title}
      </Text>
      <Row gap={6} wrap>
        <Badge label={video.categoryName} icon="videocam-outline" />
        <Badge label={libraryStrings.free} hue="emerald" />
      </Row>
      <FactTiles
        facts={[
          { label: videoStrings.duration, value: formatDuration(video.durationSec) },
          { label: libraryStrings.size, value: formatBytes(video.fileBytes) },
        ]}
      />
      <Description item={video} />
    </>
  );
});
