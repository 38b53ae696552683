import { DownloadsScreen } from '../../screens/library/DownloadsScreen';
import { ReaderScreen } from '../../screens/library/ReaderScreen';
import type { FileRoutes } from '../routes/files';
import type { Screens } from './types';

export const fileScreens: Screens<FileRoutes> = {
  Reader: { component: ReaderScreen },
  Downloads: { component: DownloadsScreen, link: 'downloads' },
};
