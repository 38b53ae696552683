import type { Images } from '../images';

/** The resizer's pod does not install with this React Native, so on iOS the picker has done the shrinking. */
export const images: Images = { shrink: async (photo) => photo };
