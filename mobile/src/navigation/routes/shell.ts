import type { NavigatorScreenParams } from '@react-navigation/native';
import type { SearchRequest } from './search';

export type LibrarySegment = 'materials' | 'videos' | 'magazines' | 'jobs';
type SocialSegment = 'feed' | 'chats' | 'groups';

export type TabRoutes = {
  Home: undefined;
  Library: { segment?: LibrarySegment; q?: string } | undefined;
  Store: undefined;
  Social: { segment?: SocialSegment } | undefined;
  ToolsTab: undefined;
};

export type ShellRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | { search: SearchRequest } | undefined };
