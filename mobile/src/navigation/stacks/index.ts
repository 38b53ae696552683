import type { Routes } from '../routes';
import { accountScreens } from './account';
import { fileScreens } from './files';
import { steelScreens } from './steel';
import { toolScreens } from './tools';
import type { Screens } from './types';

/** Opened from the Tools tab, these keep the tab bar in view. */
export const toolsTabScreens = {
  ...steelScreens,
  ...toolScreens,
};

export const screens: Screens<Omit<Routes, 'Tabs'>> = {
  ...accountScreens,
  ...fileScreens,
  ...toolsTabScreens,
};
