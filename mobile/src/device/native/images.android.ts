import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { Images } from '../images';

const QUALITY = 80;
const KEEP_METADATA = false;

export const images: Images = {
  async shrink(photo, maxSide) {
    const { uri, size } = await ImageResizer.createResizedImage(
      photo.uri,
      maxSide,
      maxSide,
      'JPEG',
      QUALITY,
      0,
      null,
      KEEP_METADATA,
      { onlyScaleDown: true },
    );
    return { uri, size, name: photo.name.replace(/(\.\w+)?$/, '.jpg'), type: 'image/jpeg' };
  },
};
