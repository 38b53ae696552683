import type { MediaKind } from '@pargar/contract';

export interface MediaRow {
  id: string;
  /** Null once its owner has been erased, for a file that outlives them. */
  ownerId: string | null;
  kind: MediaKind;
  name: string;
  mime: string;
  bytes: number;
  pages: number | null;
  durationSec: number | null;
  width: number | null;
  height: number | null;
  createdAt: string;
}

export interface MediaTables {
  media: MediaRow;
  mediaHolds: { holderType: string; holderId: string; mediaId: string; isPublic: boolean };
}
