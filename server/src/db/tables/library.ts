import type { MagazineField, MaterialType } from '@pargar/contract';
import type { Generated } from 'kysely';
import type { SubmissionColumns } from './submissions';

/** The copy that an item keeps of what lists show about its file. */
export interface ReadableColumns {
  fileId: string;
  fileName: string;
  fileMime: string;
  fileBytes: number;
  pages: number | null;
}

export interface LibraryTables {
  materials: SubmissionColumns &
    ReadableColumns & { categoryId: string; type: MaterialType; author: string | null; description: string };
  videos: SubmissionColumns & {
    categoryId: string;
    description: string;
    fileId: string;
    fileName: string;
    fileBytes: number;
    durationSec: number;
    coverId: string | null;
  };
  magazines: ReadableColumns & {
    id: Generated<string>;
    seq: Generated<number>;
    field: MagazineField;
    issueNo: number;
    title: string;
    date: string;
    description: string | null;
    coverId: string | null;
    publishedBy: string | null;
    publishedAt: string;
  };
}
