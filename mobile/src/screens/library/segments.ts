import type { ComponentType } from 'react';
import type { LibrarySegment } from '../../navigation/routes/shell';
import { jobListStrings } from '../../strings/jobs';
import { magazineStrings, materialStrings, videoStrings } from '../../strings/library';
import { JobsSegment } from '../jobs/JobsSegment';
import { MagazinesSegment } from './MagazinesSegment';
import { MaterialsSegment } from './MaterialsSegment';
import type { SegmentProps } from './Shelf';
import { VideosSegment } from './VideosSegment';

interface Segment {
  value: LibrarySegment;
  label: string;
  /** All that is under the segments: a search bar, filters and a list. */
  Body: ComponentType<SegmentProps>;
}

export const segments: Segment[] = [
  { value: 'materials', label: materialStrings.segment, Body: MaterialsSegment },
  { value: 'videos', label: videoStrings.segment, Body: VideosSegment },
  { value: 'magazines', label: magazineStrings.segment, Body: MagazinesSegment },
  { value: 'jobs', label: jobListStrings.segment, Body: JobsSegment },
];
