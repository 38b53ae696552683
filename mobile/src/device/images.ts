import type { PickedFile } from './pickers';

export interface Images {
  /** An upright JPEG for uploading, scaled down towards `maxSide` pixels and never up. */
  shrink(photo: PickedFile, maxSide: number): Promise<PickedFile>;
}
