import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { layout, radius, shadows, type Hue } from '../../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import type { Action } from '../controls/Button';
import { useKeyboardOpen } from '../frame/keyboard';
import { usePresence } from './Scrim';

const looks = {
  success: { hue: 'emerald', icon: 'checkmark-circle', ms: 2500 },
  error: { hue: 'red', icon: 'alert-circle', ms: 5000 },
  info: { hue: 'blue', icon: 'information-circle', ms: 4000 },
} satisfies Record<string, { hue: Hue; icon: IconName; ms: number }>;

const WITH_ACTION_MS = 6000;
/** The tab bar, or a footer with one button. */
const BAR_HEIGHT = 72;

export interface ToastOptions {
  kind?: keyof typeof looks;
  action?: Action;
}

export function Toast({
  message,
  kind = 'success',
  action,
  footerHeight,
  onDone,
}: ToastOptions & { message: string; footerHeight: number; onDone: () => void }): ReactElement {
  const { hue, icon, ms } = looks[kind];
  const insets = useSafeAreaInsets();
  const lift = Math.max(BAR_HEIGHT, footerHeight) + layout.gutter;
  const place = useKeyboardOpen() ? { top: insets.top + layout.gutter } : { bottom: insets.bottom + lift };
  const presence = usePresence();
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: 16 * (1 - presence.get()) }] }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onDone, action ? WITH_ACTION_MS : ms);
    return () => clearTimeout(timer);
  }, [message, action, ms, onDone]);

  return (
    <Place style={place} $touchable={action !== undefined}>
      <Animated.View style={rise}>
        <Bubble
          role={kind === 'error' ? 'alert' : 'status'}
          style={{ boxShadow: shadows.floating }}
          $hue={hue}
        >
          <Icon name={icon} size={22} tone="onFill" />
          <Words variant="strong" tone="onFill" flex>
            {message}
          </Words>
          {action && (
            <Tap
              onPress={() => {
                onDone();
                action.onPress();
              }}
            >
              <ActionLabel variant="label" weight="bold" tone="onFill">
                {action.label}
              </ActionLabel>
            </Tap>
          )}
        </Bubble>
      </Animated.View>
    </Place>
  );
}

const Place = styled(View)<{ $touchable: boolean }>`
  position: absolute;
  inset-inline-start: ${layout.gutter}px;
  inset-inline-end: ${layout.gutter}px;
  pointer-events: ${({ $touchable }) => ($touchable ? 'auto' : 'none')};
`;

const Bubble = styled(View)<{ $hue: Hue }>`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding-inline: 14px;
  border-radius: ${radius.card}px;
  background-color: ${({ theme, $hue }) => theme.hues[$hue].fill};
`;

const Words = styled(Text)`
  padding-block: 14px;
`;

const ActionLabel = styled(Text)`
  padding-inline: 12px;
  padding-block: 4px;
  border-radius: ${radius.badge}px;
  background-color: ${({ theme }) => theme.colors.shade};
`;
