import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { type Asset, type ImageLibraryOptions, launchImageLibrary } from 'react-native-image-picker';
import type { PickedFile, Pickers } from '../pickers';

const UNKNOWN_TYPE = 'application/octet-stream';

// iOS has no resizer (see images.ts). A quality under 1 is also what makes its picker turn HEIC into JPEG.
const photoOptions = Platform.select<Partial<ImageLibraryOptions>>({
  ios: { maxWidth: 1600, maxHeight: 1600, quality: 0.8 },
});

async function pickMedia(options: ImageLibraryOptions): Promise<Asset[]> {
  const { assets = [], errorCode, errorMessage } = await launchImageLibrary(options);
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  return assets;
}

function toPickedFile({ uri, fileName, type, fileSize }: Asset): PickedFile {
  if (!uri) throw new Error('The picker could not read the file.');
  return { uri, name: fileName ?? 'file', type: type ?? UNKNOWN_TYPE, size: fileSize ?? null };
}

export const pickers: Pickers = {
  async document(kind) {
    try {
      const [{ uri, name, type, size }] = await pick({ type: kind === 'pdf' ? types.pdf : types.allFiles });
      return { uri, name: name ?? 'file', type: type ?? UNKNOWN_TYPE, size };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
  photos: async (limit) =>
    (await pickMedia({ ...photoOptions, mediaType: 'photo', selectionLimit: limit })).map(toPickedFile),
  async video() {
    const [asset] = await pickMedia({ mediaType: 'video', selectionLimit: 1 });
    return asset ? { ...toPickedFile(asset), durationSec: asset.duration || null } : null;
  },
};
