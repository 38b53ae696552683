import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { styled } from 'styled-components/native';

const EXIT_MS = 260;

interface Layer {
  id: number;
  content: ReactNode;
  leaving: boolean;
}

interface LayerActions {
  show: (id: number, content: ReactNode) => void;
  hide: (id: number) => void;
  remove: (id: number) => void;
}

const Actions = createContext<LayerActions | null>(null);

/** True while a closed layer plays its exit, with the content that it had last. */
export const LayerLeaving = createContext(false);

/** Stacks sheets and dialogs over the app. Only the top one is open to a screen reader. */
export function LayerHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);
  const actions = useMemo<LayerActions>(
    () => ({
      show: (id, content) =>
        setLayers((all) =>
          [...all.filter((layer) => layer.id !== id), { id, content, leaving: false }].sort(
            (a, b) => a.id - b.id,
          ),
        ),
      hide: (id) =>
        setLayers((all) => all.map((layer) => (layer.id === id ? { ...layer, leaving: true } : layer))),
      remove: (id) => setLayers((all) => all.filter((layer) => layer.id !== id)),
    }),
    [],
  );
  const top = layers.filter((layer) => !layer.leaving).pop();
  return (
    <Actions value={actions}>
      <Beneath collapsable={false} aria-hidden={top !== undefined}>
        {children}
      </Beneath>
      {layers.map((layer) => (
        <LayerView key={layer.id} {...layer} onTop={layer === top} onGone={actions.remove} />
      ))}
    </Actions>
  );
}

function LayerView({
  id,
  content,
  leaving,
  onTop,
  onGone,
}: Layer & { onTop: boolean; onGone: (id: number) => void }): ReactElement {
  useEffect(() => {
    if (!leaving) return undefined;
    const timer = setTimeout(() => onGone(id), EXIT_MS);
    return () => clearTimeout(timer);
  }, [id, leaving, onGone]);
  return (
    <Cover collapsable={false} aria-hidden={!onTop} $inert={leaving}>
      <LayerLeaving value={leaving}>{content}</LayerLeaving>
    </Cover>
  );
}

let lastLayerId = 0;

/** Shows its children over the whole app while it is mounted. Android's back button calls `onBack`. */
export function Overlay({ onBack, children }: { onBack: () => void; children: ReactNode }): null {
  const actions = useContext(Actions);
  if (!actions) throw new Error('Sheets and dialogs need an OverlayProvider above them.');
  const id = useRef(0);
  useLayoutEffect(() => {
    const ownId = ++lastLayerId;
    id.current = ownId;
    Keyboard.dismiss();
    return () => actions.hide(ownId);
  }, [actions]);
  useLayoutEffect(() => actions.show(id.current, children), [actions, children]);

  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    // Subscribed once, because the newest listener is asked first and must be the top layer's.
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, []);
  return null;
}

const Beneath = styled(View)`
  flex: 1;
`;

const Cover = styled(View)<{ $inert: boolean }>`
  position: absolute;
  inset: 0;
  overflow: hidden;
  pointer-events: ${({ $inert }) => ($inert ? 'none' : 'auto')};
`;
