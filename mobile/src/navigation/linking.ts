import {
  getStateFromPath,
  type NavigationAction,
  CommonActions,
  StackActions,
} from '@react-navigation/native';
import { screens } from './stacks';

const SCHEME = 'pargar://';

const tabPaths = {
  Home: '',
  Library: 'library/:segment?',
  Store: 'store',
  Social: 'social/:segment?',
  ToolsTab: 'tools',
};
const screenPaths = Object.entries(screens).flatMap(([name, { link }]) =>
  link ? [[name, link] as const] : [],
);
const config = { screens: { ...tabPaths, Search: 'search', ...Object.fromEntries(screenPaths) } };

function routeOf(link: string): { name: string; params?: object } | undefined {
  try {
    return link.startsWith(SCHEME)
      ? getStateFromPath(link.slice(SCHEME.length), config)?.routes[0]
      : undefined;
  } catch {
    // Anyone can send the app a link, including one with broken percent-escapes.
    return undefined;
  }
}

/** What opens a `pargar://` link over whatever the user was doing; nothing, for a link that we do not know. */
export function actionForLink(link: string): NavigationAction | undefined {
  const route = routeOf(link);
  if (!route) return undefined;
  const { name, params } = route;
  if (name === 'Search') return StackActions.popTo('Tabs', { search: params ?? {} });
  return name in tabPaths
    ? StackActions.popTo('Tabs', { screen: name, params })
    : CommonActions.navigate(name, params);
}
