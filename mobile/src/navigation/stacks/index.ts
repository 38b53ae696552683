import type { Routes } from '../routes';
import { accountScreens } from './account';
import { chatScreens } from './chat';
import { fileScreens } from './files';
import { jobScreens } from './jobs';
import { libraryScreens } from './library';
import { moderationScreens } from './moderation';
import { serviceScreens } from './services';
import { socialScreens } from './social';
import { steelScreens } from './steel';
import { storeScreens } from './store';
import { submissionScreens } from './submissions';
import { toolScreens } from './tools';
import type { Screens } from './types';

/** Opened from the Tools tab, these keep the tab bar in view. */
export const toolsTabScreens = {
  ...steelScreens,
  ...toolScreens,
};

export const screens: Screens<Omit<Routes, 'Tabs'>> = {
  ...accountScreens,
  ...chatScreens,
  ...fileScreens,
  ...jobScreens,
  ...libraryScreens,
  ...moderationScreens,
  ...serviceScreens,
  ...socialScreens,
  ...storeScreens,
  ...submissionScreens,
  ...toolsTabScreens,
};
