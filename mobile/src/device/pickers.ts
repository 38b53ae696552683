/** Plain data, but `uri` may stop working after a restart. */
export interface PickedFile {
  uri: string;
  name: string;
  /** The picker's guess at the MIME type. The server decides from the bytes. */
  type: string;
  /** In bytes, where the picker knows it. */
  size: number | null;
}

export interface PickedVideo extends PickedFile {
  durationSec: number | null;
}

/** Cancelling gives null or an empty list. A file that cannot be read rejects. */
export interface Pickers {
  document(kind: 'pdf' | 'any'): Promise<PickedFile | null>;
  /** May give more than `limit`: the picker on older Android phones does not enforce it. */
  photos(limit: number): Promise<PickedFile[]>;
  video(): Promise<PickedVideo | null>;
}
