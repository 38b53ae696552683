import { useToast } from '../components/common';
import { type PickedFile, type PickedVideo, useDevice } from '../device';
import { uploadStrings } from '../strings/uploads';
import { usePermission } from './usePermission';

const LONGEST_SIDE = 1600;

/** Cancelling, a denied permission and an unreadable file all give nothing. */
export interface PhotoPicker {
  /** Already shrunk for uploading. */
  pickPhotos(limit: number, longestSide?: number): Promise<PickedFile[]>;
  pickVideo(): Promise<PickedVideo | null>;
  /** Disable the button, and show `PhotoPermissionHint`. */
  denied: boolean;
}

export function usePhotoPicker(): PhotoPicker {
  const { pickers, images } = useDevice();
  const toast = useToast();
  const { denied, request } = usePermission('photos');

  async function ifAllowed<Picked>(pick: () => Promise<Picked>): Promise<Picked | null> {
    if (!(await request())) return null;
    try {
      return await pick();
    } catch {
      toast(uploadStrings.unreadable, { kind: 'error' });
      return null;
    }
  }

  async function shrunkPhotos(limit: number, longestSide: number): Promise<PickedFile[]> {
    const chosen = await pickers.photos(limit);
    if (chosen.length > limit)
      toast(uploadStrings.tooManyPhotos(limit, chosen.length - limit), { kind: 'error' });
    const shrunk: PickedFile[] = [];
    // One at a time: a decoded photo takes tens of megabytes.
    for (const photo of chosen.slice(0, limit)) shrunk.push(await images.shrink(photo, longestSide));
    return shrunk;
  }

  return {
    denied,
    pickPhotos: async (limit, longestSide = LONGEST_SIDE) =>
      (await ifAllowed(() => shrunkPhotos(limit, longestSide))) ?? [],
    pickVideo: () => ifAllowed(() => pickers.video()),
  };
}
