import {
  NavigationContainer,
  type NavigationState,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { OverlayProvider, ScreenBanner } from '../components/common';
import { AppBanner } from '../components/shell/AppBanner';
import { OpenLinkContext } from '../hooks/useOpenLink';
import { useServices } from '../hooks/useServices';
import { useNavigationTheme } from '../theme';
import { actionForLink } from './linking';
import type { Routes } from './routes';
import { screens } from './stacks';
import { ScreenStack } from './stacks/ScreenStack';
import { TabsWithSearch } from './tabs/TabsWithSearch';

const rootScreens = { Tabs: { component: TabsWithSearch }, ...screens };
const banner = <AppBanner />;

export function RootNavigator(): ReactElement {
  const { device, session } = useServices();
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  const signInWasOpen = useRef(false);

  const openLink = useCallback(
    (link: string | null) => {
      const action = link && actionForLink(link);
      if (action) navigation.dispatch(action);
    },
    [navigation],
  );

  useEffect(() => {
    if (!ready) return;
    const openSignIn = (): void => navigation.navigate('SignIn');
    // When someone else signs in after a 401, the screens underneath still hold what the last user typed.
    function closeLastUsersScreens(): void {
      const state = navigation.getRootState();
      if (!state) return;
      const routes = state.routes.filter(({ name }) => name === 'Tabs' || name === 'SignIn');
      if (routes.length > 1) navigation.reset({ ...state, routes, index: routes.length - 1 });
    }
    if (session.isPrompting()) openSignIn();
    void device.links.initial().then(openLink);
    void device.notifications.initialTap().then(openLink);
    const listeners = [
      session.onPrompt(openSignIn),
      session.onAccountCleared(closeLastUsersScreens),
      device.links.subscribe(openLink),
      device.notifications.onTap(openLink),
    ];
    return () => listeners.forEach((remove) => remove());
  }, [ready, device, session, navigation, openLink]);

  // However the sign-in screen goes, whatever waited for it then goes on or gives up.
  function watchSignIn(state: NavigationState | undefined): void {
    const open = state?.routes.some(({ name }) => name === 'SignIn') ?? false;
    if (signInWasOpen.current && !open) session.promptClosed();
    signInWasOpen.current = open;
  }

  return (
    <NavigationContainer
      ref={navigation}
      direction="rtl"
      theme={useNavigationTheme()}
      onReady={() => setReady(true)}
      onStateChange={watchSignIn}
    >
      <OpenLinkContext value={openLink}>
        <ScreenBanner value={banner}>
          <OverlayProvider>
            <ScreenStack first="Tabs" screens={rootScreens} />
          </OverlayProvider>
        </ScreenBanner>
      </OpenLinkContext>
    </NavigationContainer>
  );
}
