import { MagazineFormScreen } from '../../screens/library/MagazineFormScreen';
import { MagazineScreen } from '../../screens/library/MagazineScreen';
import { MaterialFormScreen } from '../../screens/library/MaterialFormScreen';
import { MaterialScreen } from '../../screens/library/MaterialScreen';
import { VideoFormScreen } from '../../screens/library/VideoFormScreen';
import { VideoScreen } from '../../screens/library/VideoScreen';
import type { LibraryRoutes } from '../routes/library';
import type { Screens } from './types';

export const libraryScreens: Screens<LibraryRoutes> = {
  Material: { component: MaterialScreen, link: 'materials/:id' },
  MaterialForm: { component: MaterialFormScreen },
  Video: { component: VideoScreen, link: 'videos/:id' },
  VideoForm: { component: VideoFormScreen },
  Magazine: { component: MagazineScreen, link: 'magazines/:id' },
  MagazineForm: { component: MagazineFormScreen },
};
