// scripts/buildReader.mts fills these in.
declare const WORKER_SOURCE: string;
/** Base64, by file name. */
declare const STANDARD_FONTS: Record<string, string>;
