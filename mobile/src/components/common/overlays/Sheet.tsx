import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../../strings/kit';
import { layout, motion, radius, useTheme, type Space } from '../../../theme';
import { Row } from '../base/Layout';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { FooterBar } from '../frame/Footer';
import { useKeyboardOpen } from '../frame/keyboard';
import { RevealInScroll, useReveal } from '../frame/reveal';
import { useMeasured } from '../frame/useMeasured';
import { useScreenFocused } from '../frame/useScreenFocused';
import { LayerLeaving, Overlay } from './layers';
import { Scrim } from './Scrim';

const TALLEST_SHARE = 0.88;
/** Only a vertical move drags the sheet, which leaves sideways ones to a Rail. */
const DRAG_SLOP: [number, number] = [-8, 8];

export const InsideSheet = createContext(false);

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays under the title while the body scrolls: a SearchField, say. */
  sticky?: ReactNode;
  footer?: ReactNode;
  /** Keeps the full height, for a body whose length changes as the user types. */
  tall?: boolean;
  gap?: Space;
  children: ReactNode;
}

/**
 * The content is drawn at the OverlayProvider: navigation hooks work there, but a context that the screen
 * provides must be provided again inside. While another screen (sign-in, say) covers its own, the sheet
 * steps aside, so keep what was typed in the component that renders the Sheet.
 */
export function Sheet({ open, ...panel }: SheetProps): ReactElement | null {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const focused = useScreenFocused();
  if (!open || !focused) return null;
  return (
    <Overlay onBack={panel.onClose}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <InsideSheet value>
            <SheetPanel {...panel} />
          </InsideSheet>
        </NavigationRouteContext>
      </NavigationContext>
    </Overlay>
  );
}

function SheetPanel({
  onClose,
  title,
  subtitle,
  sticky,
  footer,
  tall,
  gap = 12,
  children,
}: Omit<SheetProps, 'open'>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tallest = Math.round(useSafeAreaFrame().height * TALLEST_SHARE);
  const [headHeight, measureHead] = useMeasured('height');
  const [bodyHeight, measureBody] = useMeasured('height');
  const [footHeight, measureFoot] = useMeasured('height');
  const height = tall
    ? tallest
    : Math.min(tallest, Math.max(layout.touch, headHeight + bodyHeight + footHeight));
  const snapPoints = useMemo(() => [height], [height]);
  const scroll = useRef<BottomSheetScrollViewMethods>(null);
  const { reveal, content, scrollProps } = useReveal(scroll, useKeyboardOpen());

  // A sheet that was dragged away comes back if its owner keeps it open.
  const sheet = useRef<BottomSheet>(null);
  const leaving = useContext(LayerLeaving);
  const [drags, setDrags] = useState(0);
  useEffect(() => {
    if (leaving) {
      Keyboard.dismiss();
      sheet.current?.forceClose();
    } else if (drags > 0) sheet.current?.snapToIndex(0);
  }, [leaving, drags]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Scrim onPress={onClose} />
      <BottomSheet
        ref={sheet}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enablePanDownToClose
        activeOffsetY={DRAG_SLOP}
        onClose={() => {
          if (leaving) return;
          onClose();
          setDrags(drags + 1);
        }}
        topInset={insets.top}
        animationConfigs={motion.sheet}
        keyboardBlurBehavior="restore"
        handleComponent={null}
        backgroundComponent={null}
        style={{
          backgroundColor: colors.card,
          borderTopStartRadius: radius.sheet,
          borderTopEndRadius: radius.sheet,
        }}
        // By default the library makes the whole sheet one slider with an English name.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <Head onLayout={measureHead}>
          <Grip />
          <TitleLine>
            <Text role="heading" variant="header" flex>
              {title}
            </Text>
            <IconButton icon="close" label={kitStrings.close} onPress={onClose} />
          </TitleLine>
          {subtitle ? (
            <Subtitle variant="secondary" tone="muted">
              {subtitle}
            </Subtitle>
          ) : null}
          {sticky}
        </Head>
        <BottomSheetScrollView ref={scroll} {...scrollProps} keyboardShouldPersistTaps="handled">
          <Body ref={content} style={{ gap }} onLayout={measureBody}>
            <RevealInScroll value={reveal}>{children}</RevealInScroll>
          </Body>
        </BottomSheetScrollView>
        <View onLayout={measureFoot} style={{ paddingBottom: insets.bottom }}>
          {footer ? (
            <FooterBar gap={8} padX={layout.sheetGutter} padY={12}>
              {footer}
            </FooterBar>
          ) : null}
        </View>
      </BottomSheet>
    </View>
  );
}

const Head = styled(View)`
  gap: 4px;
  padding-inline: ${layout.sheetGutter}px;
  padding-block: 8px;
`;

const Grip = styled(View)`
  align-self: center;
  width: 40px;
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.hues.grey.border};
`;

const TitleLine = styled(Row)`
  margin-inline-end: -12px;
`;

const Subtitle = styled(Text)`
  margin-top: -8px;
  margin-bottom: 4px;
  pointer-events: none;
`;

const Body = styled(View)`
  padding-inline: ${layout.sheetGutter}px;
  padding-bottom: 16px;
`;
