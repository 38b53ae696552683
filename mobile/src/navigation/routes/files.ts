import type { PdfDocument } from '../../services/reader/readingSession';

export type FileRoutes = { Reader: PdfDocument; Downloads: undefined };
