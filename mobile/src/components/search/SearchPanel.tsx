import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useEffect } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { searchStrings } from '../../strings/search';
import { motion, radius } from '../../theme';
import { Column, useKeyboardOpen } from '../common';
import { Scrim } from '../common/overlays/Scrim';

interface SearchPanelProps {
  onClose: () => void;
  /** Takes all the height that it may, as a paged list needs. */
  tall: boolean;
  children: ReactNode;
}

/** Springs down over a scrim, and grows with its content. */
export function SearchPanel({ onClose, tall, children }: SearchPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const maxHeight = useKeyboardOpen() ? '100%' : '85%';
  const hidden = useSharedValue(1);
  const drop = useAnimatedStyle(() => ({ transform: [{ translateY: -height * hidden.get() }] }));
  useEffect(() => {
    hidden.set(withSpring(0, motion.sheet));
  }, [hidden]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => listener.remove();
    }, [onClose]),
  );

  return (
    <View
      role="dialog"
      aria-label={searchStrings.title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <AboveKeyboard behavior="padding">
        <Column flex>
          <Scrim onPress={onClose} />
          <Animated.View style={[{ minHeight: '40%', maxHeight, height: tall ? maxHeight : 'auto' }, drop]}>
            <Panel style={{ paddingTop: insets.top }}>{children}</Panel>
          </Animated.View>
        </Column>
      </AboveKeyboard>
    </View>
  );
}

const AboveKeyboard = styled(KeyboardAvoidingView)`
  flex: 1;
`;

const Panel = styled(View)`
  flex-grow: 1;
  flex-shrink: 1;
  overflow: hidden;
  border-bottom-start-radius: ${radius.panel}px;
  border-bottom-end-radius: ${radius.panel}px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.page};
`;
