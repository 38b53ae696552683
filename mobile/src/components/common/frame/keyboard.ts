import { useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, Platform, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    // Only iOS announces the keyboard before it moves.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${phase}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return open;
}

/** Room under a field for its hint or error. */
const CLEARANCE = 56;

type RevealProps = Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'scrollEventThrottle'>;

/** Props for a ScrollView that bring the focused field back into view when the keyboard shrinks it. */
export function useRevealFocusedField(scroll: RefObject<ScrollView | null>, enabled: boolean): RevealProps {
  const offset = useRef(0);
  return {
    scrollEventThrottle: 32,
    onScroll: (event) => {
      offset.current = event.nativeEvent.contentOffset.y;
    },
    onLayout: () => {
      const field = enabled && TextInput.State.currentlyFocusedInput();
      if (!field) return;
      scroll.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
        field.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
          const hidden = Math.min(fieldTop + fieldHeight + CLEARANCE - (top + height), fieldTop - top);
          if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden });
        });
      });
    },
  };
}
