import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { layout, useTheme, type GradientName, type Space } from '../../../theme';
import { Gradient } from '../base/Gradient';
import { Column } from '../base/Layout';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Headers';
import { useKeyboardOpen } from './keyboard';
import { PullToRefresh } from './PullToRefresh';
import { RevealInScroll, useReveal } from './reveal';
import { useScreenFocused } from './useScreenFocused';

/** What every Screen shows under its header, such as the offline banner. */
export const ScreenBanner = createContext<ReactNode>(null);

export interface ScreenProps extends Partial<HeaderProps> {
  onBack?: () => void;
  /** Replaces the pushed-screen header that `title` gives. */
  header?: ReactNode;
  /** The body scrolls, padded and spaced. Without it the body is a bare column, as a PagedList needs. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  /** Pull to refresh for a scrolling body; a query's state fits. */
  refresh?: { refreshing: boolean; refresh: () => void };
  pad?: Space;
  gap?: Space;
  /** Stays in view under the body, and above the keyboard. */
  footer?: ReactNode;
  gradient?: GradientName;
  children?: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, subtitle, actions, onBack, header, scroll, refresh, footer, gradient, children } = props;
  const { pad = scroll ? layout.gutter : 0, gap = scroll ? 12 : 0 } = props;
  const { dark } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBanner);
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const focused = useScreenFocused();
  const keyboardOpen = useKeyboardOpen();
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = props.scrollRef ?? ownScrollRef;
  const { reveal, content, scrollProps } = useReveal(scrollRef, focused && keyboardOpen);

  return (
    <Page>
      {focused && <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />}
      {gradient && <Gradient name={gradient} direction="down" style={StyleSheet.absoluteFill} />}
      {/* Padding on Android too: an edge-to-edge window is not resized for the keyboard. */}
      <AboveKeyboard behavior="padding">
        <Column
          flex
          style={{ paddingTop: insets.top, paddingBottom: aboveTabBar || keyboardOpen ? 0 : insets.bottom }}
        >
          {header ??
            (title !== undefined && (
              <Header title={title} subtitle={subtitle} actions={actions} onBack={onBack} />
            ))}
          {banner}
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              {...scrollProps}
              scrollEventThrottle={32}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ flexGrow: 1 }}
              refreshControl={
                refresh && <PullToRefresh refreshing={refresh.refreshing} onRefresh={refresh.refresh} />
              }
            >
              <View ref={content} style={{ flexGrow: 1, padding: pad, gap }}>
                <RevealInScroll value={reveal}>{children}</RevealInScroll>
              </View>
            </ScrollView>
          ) : (
            <Column flex pad={pad} gap={gap}>
              {children}
            </Column>
          )}
          {footer ? <Footer>{footer}</Footer> : null}
        </Column>
      </AboveKeyboard>
    </Page>
  );
}

const Page = styled(View)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

const AboveKeyboard = styled(KeyboardAvoidingView)`
  flex: 1;
`;
