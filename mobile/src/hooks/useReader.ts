import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import type { WebViewHandle } from '../device';
import type { MessageToPage } from '../services/reader/protocol';
import {
  createReadingSession,
  type PdfDocument,
  type ReaderProblem,
  type ReaderView,
} from '../services/reader/readingSession';
import { useServices } from './useServices';
import { useOnline } from './useStore';

export interface Reader {
  /** Changes when the web view must be made anew. */
  attempt: number;
  webView: { ref: RefObject<WebViewHandle | null>; onMessage: (text: string) => void; onError: () => void };
  /** Null until the first page is drawn. */
  view: ReaderView | null;
  fetchedBytes: number;
  problem: ReaderProblem | null;
  retry: () => void;
  send: (message: MessageToPage) => void;
}

export function useReader({ url, title, bytes }: PdfDocument): Reader {
  const services = useServices();
  const online = useOnline();
  const ref = useRef<WebViewHandle>(null);
  const [attempt, setAttempt] = useState(0);
  const [view, setView] = useState<ReaderView | null>(null);
  const [fetchedBytes, setFetchedBytes] = useState(0);
  const [problem, setProblem] = useState<ReaderProblem | null>(null);
  const [send] = useState(
    () => (message: MessageToPage) => ref.current?.postMessage(JSON.stringify(message)),
  );

  const session = useMemo(
    () =>
      createReadingSession(
        services,
        { url, title, bytes },
        {
          toPage: send,
          onFetched: setFetchedBytes,
          onView: (next) => setView((shown) => (shown || next.drawn ? next : null)),
          onProblem: setProblem,
        },
      ),
    [services, url, title, bytes, send],
  );
  useEffect(() => session.close, [session]);

  useEffect(() => {
    if (!online) return;
    setProblem((current) => (current === 'unreachable' ? null : current));
    session.resume();
  }, [online, session]);

  async function retry(): Promise<void> {
    if (problem === 'signedOut' && !(await services.session.require())) return;
    setProblem(null);
    if (problem !== 'stopped') return session.resume();
    setView(null);
    setAttempt(attempt + 1);
  }

  return {
    attempt,
    webView: {
      ref,
      onMessage: (text) => session.fromPage(JSON.parse(text)),
      onError: () => setProblem('stopped'),
    },
    view,
    fetchedBytes,
    problem,
    retry,
    send,
  };
}
