import { useNavigation } from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './account';
import type { ChatRoutes } from './chat';
import type { FileRoutes } from './files';
import type { JobRoutes } from './jobs';
import type { LibraryRoutes } from './library';
import type { ModerationRoutes } from './moderation';
import type { ServiceRoutes } from './services';
import type { ShellRoutes, TabRoutes } from './shell';
import type { SocialRoutes } from './social';
import type { SteelRoutes } from './steel';
import type { StoreRoutes } from './store';
import type { SubmissionRoutes } from './submissions';
import type { ToolRoutes } from './tools';

// prettier-ignore
export type Routes =
  & AccountRoutes
  & ChatRoutes
  & FileRoutes
  & JobRoutes
  & LibraryRoutes
  & ModerationRoutes
  & ServiceRoutes
  & ShellRoutes
  & SocialRoutes
  & SubmissionRoutes
  & SteelRoutes
  & StoreRoutes
  & ToolRoutes;

export type AppNavigation = NativeStackNavigationProp<Routes>;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type TabProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();
