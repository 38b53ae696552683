import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { OnFooterHeight } from '../frame/Footer';
import { Dialog, type Question } from './Dialog';
import { LayerHost } from './layers';
import { Toast, type ToastOptions } from './Toast';

interface Overlays {
  toast: (message: string, options?: ToastOptions) => void;
  confirm: (question: Question) => Promise<boolean>;
}

interface Asked {
  id: number;
  question: Question;
  resolve: (confirmed: boolean) => void;
}

const OverlaysContext = createContext<Overlays | null>(null);
let lastId = 0;

/** Hosts sheets, dialogs and toasts. It goes inside every provider that their content needs. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<{ id: number; message: string; options?: ToastOptions }>();
  const [asked, setAsked] = useState<Asked[]>([]);
  const [footerHeight, setFooterHeight] = useState(0);
  const hideToast = useCallback(() => setToast(undefined), []);
  const overlays = useMemo<Overlays>(
    () => ({
      toast: (message, options) => setToast({ id: ++lastId, message, options }),
      confirm: (question) =>
        new Promise((resolve) => {
          const entry = { id: ++lastId, question, resolve };
          setAsked((all) => [...all, entry]);
        }),
    }),
    [],
  );

  function answer(entry: Asked, confirmed: boolean): void {
    setAsked((all) => all.filter((other) => other !== entry));
    entry.resolve(confirmed);
  }

  return (
    <OverlaysContext value={overlays}>
      <LayerHost>
        <OnFooterHeight value={setFooterHeight}>{children}</OnFooterHeight>
        {asked.map((entry) => (
          <Dialog
            key={entry.id}
            {...entry.question}
            open
            onConfirm={() => answer(entry, true)}
            onClose={() => answer(entry, false)}
          />
        ))}
      </LayerHost>
      {toast && (
        <Toast
          key={toast.id}
          {...toast.options}
          message={toast.message}
          footerHeight={footerHeight}
          onDone={hideToast}
        />
      )}
    </OverlaysContext>
  );
}

function useOverlays(): Overlays {
  const overlays = useContext(OverlaysContext);
  if (!overlays) throw new Error('Toasts and confirmations need an OverlayProvider above them.');
  return overlays;
}

export function useToast(): Overlays['toast'] {
  return useOverlays().toast;
}

export function useConfirm(): Overlays['confirm'] {
  return useOverlays().confirm;
}
