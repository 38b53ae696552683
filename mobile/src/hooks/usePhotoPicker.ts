import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useToast } from '../components/common';
import { type PickedFile, type PickedVideo, useDevice } from '../device';
import { uploadStrings } from '../strings/uploads';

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
  const { permissions, pickers, images } = useDevice();
  const toast = useToast();
  const [denied, setDenied] = useState(false);

  // The user may have been to the phone's settings meanwhile.
  useEffect(() => {
    async function check(): Promise<void> {
      const state = await permissions.check('photos');
      if (state !== 'undecided') setDenied(state === 'denied');
    }
    void check();
    const watching = AppState.addEventListener('change', (state) => state === 'active' && void check());
    return () => watching.remove();
  }, [permissions]);

  async function ifAllowed<Picked>(pick: () => Promise<Picked>): Promise<Picked | null> {
    const allowed = (await permissions.request('photos')) === 'granted';
    setDenied(!allowed);
    try {
      return allowed ? await pick() : null;
    } catch {
      toast(uploadStrings.unreadable, { kind: 'error' });
      return null;
    }
  }

  async function shrunkPhotos(limit: number, longestSide: number): Promise<PickedFile[]> {
    const shrunk: PickedFile[] = [];
    // One at a time: a decoded photo takes tens of megabytes.
    for (const photo of await pickers.photos(limit)) shrunk.push(await images.shrink(photo, longestSide));
    return shrunk;
  }

  return {
    denied,
    pickPhotos: async (limit, longestSide = LONGEST_SIDE) =>
      (await ifAllowed(() => shrunkPhotos(limit, longestSide))) ?? [],
    pickVideo: () => ifAllowed(() => pickers.video()),
  };
}
