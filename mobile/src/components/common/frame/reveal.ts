import { createContext, useCallback, useRef, type RefObject } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type Reveal = (view: Pick<View, 'measureLayout'>) => void;

/** Scrolls a view of the surrounding Screen or Sheet into sight. */
export const RevealInScroll = createContext<Reveal>(() => undefined);

const ROOM_ABOVE = 12;
/** For a hint, or an error that is about to show. */
const ROOM_BELOW = 56;

interface Revealing {
  reveal: Reveal;
  /** For the one view that holds all that scrolls. */
  content: RefObject<View | null>;
  /** These bring the focused field back when the keyboard shrinks the scroll view. */
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout'>;
}

export function useReveal(
  scroll: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  keyboardOpen: boolean,
): Revealing {
  const animated = !useReducedMotion();
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });

  const reveal = useCallback<Reveal>(
    (view) => {
      if (!content.current) return;
      view.measureLayout(content.current, (_x, top, _width, height) => {
        const footInSight = Math.max(shown.current.top, top + height + ROOM_BELOW - shown.current.height);
        const y = Math.max(0, Math.min(footInSight, top - ROOM_ABOVE));
        if (y !== shown.current.top) scroll.current?.scrollTo({ y, animated });
      });
    },
    [scroll, animated],
  );

  return {
    reveal,
    content,
    scrollProps: {
      onScroll({ nativeEvent }) {
        shown.current.top = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        shown.current.height = nativeEvent.layout.height;
        const field = keyboardOpen && TextInput.State.currentlyFocusedInput();
        if (field) reveal(field);
      },
    },
  };
}
