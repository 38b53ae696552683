import { bytesIn, mediaIdOf } from '@pargar/contract';
import { isPrivate, selectDownload } from '../../store/slices/downloads';
import { pageReached, placeForgotten, selectPlace } from '../../store/slices/reading';
import type { Failure } from '../failure';
import { unsigned } from '../ranges';
import type { Services } from '../services';
import type { MessageFromPage, MessageToPage, PageFailure } from './protocol';
import { readFromServer, type ReadParts } from './source';
import { createSupply, type Supply } from './supply';

export interface PdfDocument {
  url: string;
  title: string;
  bytes: number;
}

export type ReaderView = Extract<MessageFromPage, { type: 'view' }>;
export type ReaderProblem = PageFailure | 'unreachable' | 'gone' | 'signedOut' | 'stopped';

export interface ReadingListeners {
  toPage: (message: MessageToPage) => void;
  /** The bytes fetched from the server so far. */
  onFetched: (bytes: number) => void;
  onView: (view: ReaderView) => void;
  onProblem: (problem: ReaderProblem) => void;
}

export interface ReadingSession {
  fromPage(message: MessageFromPage): void;
  resume(): void;
  close(): void;
}

function problemOf({ code }: Failure): ReaderProblem {
  if (code === 'not_found') return 'gone';
  if (code === 'unauthorized') return 'signedOut';
  return code === 'internal' ? 'stopped' : 'unreachable';
}

/** The app's side of the reader's page: feeds it from the download or the server, and keeps the place. */
export function createReadingSession(
  services: Services,
  { url, title, bytes }: PdfDocument,
  { toPage, onFetched, onView, onProblem }: ReadingListeners,
): ReadingSession {
  const { store, device, downloads } = services;
  const id = mediaIdOf(url) ?? url;
  // Not the download's own address, which a guest may not read once the download is deleted.
  const address = unsigned(url).replace(/\/download$/, '');
  const fromServer = readFromServer(services, address);
  let supply: Supply | undefined;
  let fetched = 0;

  const read: ReadParts = async (parts, signal) => {
    const download = selectDownload(store.getState(), id);
    if (download && (await downloads.isOnPhone(download))) {
      return Promise.all(
        parts.map(({ position, length }) => device.files.readBase64(download.localPath, position, length)),
      );
    }
    const received = await fromServer(parts, signal);
    onFetched((fetched += bytesIn(parts)));
    return received;
  };

  function open(): void {
    supply?.close();
    supply = createSupply(read, {
      onBytes: (readId, base64) => toPage({ type: 'bytes', id: readId, base64 }),
      onHeld(failure) {
        if (failure.code === 'not_found') store.dispatch(placeForgotten(id));
        onProblem(problemOf(failure));
      },
    });
    toPage({ type: 'open', size: bytes, page: selectPlace(store.getState(), id)?.page ?? 1 });
  }

  function keepPlace({ page, pages }: ReaderView): void {
    const state = store.getState();
    const [last] = state.reading;
    if (last?.id === id && last.page === page) return;
    const download = selectDownload(state, id);
    const restricted = download
      ? isPrivate(download)
      : url !== unsigned(url) || selectPlace(state, id)?.private === true;
    store.dispatch(pageReached({ id, url: address, title, bytes, private: restricted, page, pages }));
  }

  return {
    fromPage(message) {
      if (message.type === 'ready') open();
      else if (message.type === 'read') supply?.request(message);
      else if (message.type === 'failed') onProblem(message.reason);
      else {
        if (message.drawn) keepPlace(message);
        onView(message);
      }
    },
    resume: () => supply?.resume(),
    close: () => supply?.close(),
  };
}
