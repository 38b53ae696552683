import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../../strings/kit';
import { radius, shadows, type Hue } from '../../../theme';
import { IconTile, type IconName } from '../base/Icon';
import { Column, Row } from '../base/Layout';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { useCramped } from '../frame/room';
import { Overlay } from './layers';
import { Scrim, usePresence } from './Scrim';

export interface Question {
  title: string;
  message?: string;
  icon?: IconName;
  hue?: Hue;
  /** Red, for what cannot be undone. */
  destructive?: boolean;
  confirmLabel?: string;
  /** `null` leaves only the confirming button. */
  cancelLabel?: string | null;
}

interface DialogProps extends Question {
  open: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** Locks the dialog while its request runs. */
  loading?: boolean;
  children?: ReactNode;
}

export function Dialog({ open, onClose, ...panel }: DialogProps): ReactElement | null {
  if (!open) return null;
  const close = (): void => {
    if (!panel.loading) onClose();
  };
  return (
    <Overlay onBack={close}>
      <DialogPanel {...panel} onClose={close} />
    </Overlay>
  );
}

function DialogPanel(props: Omit<DialogProps, 'open'>): ReactElement {
  const { title, message, destructive, loading, onConfirm, onClose, children } = props;
  const { confirmLabel = kitStrings.confirm, cancelLabel = kitStrings.cancel } = props;
  const {
    hue = destructive ? 'red' : 'blue',
    icon = destructive ? 'warning-outline' : 'information-circle-outline',
  } = props;
  const sideBySide = !useCramped();
  const Buttons = sideBySide ? Row : Column;
  const presence = usePresence();
  const pop = useAnimatedStyle(() => ({
    opacity: presence.get(),
    transform: [{ scale: 0.92 + 0.08 * presence.get() }],
  }));
  return (
    <Centre role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose}>
      <Scrim onPress={onClose} />
      <Animated.View style={[{ width: '100%', maxWidth: 320, maxHeight: '85%' }, pop]}>
        <Panel style={{ boxShadow: shadows.dialog }}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ gap: 12 }}>
            <Column align="center" gap={8}>
              <IconTile icon={icon} hue={hue} size={56} round />
              <Text role="heading" variant="header" align="center">
                {title}
              </Text>
              {message ? (
                <Text tone="muted" align="center">
                  {message}
                </Text>
              ) : null}
            </Column>
            {children}
          </ScrollView>
          <Buttons gap={10}>
            <Button
              flex={sideBySide}
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              loading={loading}
              onPress={onConfirm}
            />
            {cancelLabel !== null && (
              <Button
                flex={sideBySide}
                label={cancelLabel}
                variant="secondary"
                disabled={loading}
                onPress={onClose}
              />
            )}
          </Buttons>
        </Panel>
      </Animated.View>
    </Centre>
  );
}

const Centre = styled(View)`
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: 16px;
`;

const Panel = styled(View)`
  flex-shrink: 1;
  gap: 20px;
  padding: 20px;
  border-radius: ${radius.panel}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.card};
`;
