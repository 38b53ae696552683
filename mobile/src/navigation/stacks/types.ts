import type { ComponentType } from 'react';
import type { Routes, ScreenProps } from '../routes';

/** An area's screens. `link` is the path of a screen's `pargar://` address, such as `jobs/:id`. */
export type Screens<Area> = {
  [Name in keyof Area & keyof Routes]: { component: ComponentType<ScreenProps<Name>>; link?: string };
};
