import { QueryStatus } from '@reduxjs/toolkit/query/react';
import { z } from 'zod';
import type { KeyValueStorage } from '../device';
import type { AppStore } from '../store/openStore';
import { parseEntry, writeEntry } from '../store/persistence';
import type { RootState } from '../store/rootReducer';
import { api, repliesRestored } from './api';
import { type Failure, isGone } from './failure';
import { tagged, tagOf } from './replyTags';

const PREFIX = 'reply:';
const MAX_REPLIES = 150;

type Entry = RootState['api']['queries'][string];

const savedReply = z.object({
  endpointName: z.enum(['read', 'list']),
  originalArgs: z.unknown(),
  fulfilledTimeStamp: z.number(),
  /** Of a list, its first page. */
  reply: z.looseObject({}),
  etag: z.string().optional(),
});
type SavedReply = z.infer<typeof savedReply>;

const pagedData = z.object({ pages: z.array(z.unknown()) });
const typedSearch = z.object({ query: z.object({ q: z.string().min(1) }) });

function toSaved({ endpointName, originalArgs, fulfilledTimeStamp, data }: NonNullable<Entry>): object {
  const reply = endpointName === 'read' ? data : pagedData.parse(data).pages[0];
  return { endpointName, originalArgs, fulfilledTimeStamp, reply, etag: tagOf(reply) };
}

function toCached({ reply, etag, ...entry }: SavedReply): Omit<SavedReply, 'reply'> & { data: unknown } {
  const held = tagged(reply, etag);
  return { ...entry, data: entry.endpointName === 'read' ? held : { pages: [held], pageParams: [''] } };
}

// These are only copies of the server's data: one that cannot be read or written is fetched again.
const ignore = (): void => undefined;

async function readSaved(storage: KeyValueStorage): Promise<[string, SavedReply][]> {
  const texts = await storage.getMany((await storage.keys()).filter((key) => key.startsWith(PREFIX)));
  const saved: [string, SavedReply][] = [];
  for (const [key, text] of Object.entries(texts)) {
    try {
      saved.push([key.slice(PREFIX.length), parseEntry(text ?? '', savedReply)]);
    } catch {
      storage.remove(key).catch(ignore);
    }
  }
  return saved.sort(([, a], [, b]) => a.fulfilledTimeStamp - b.fulfilledTimeStamp);
}

/**
 * Restores the replies saved on the phone, and from then on saves the newest ones: a list's first page, under
 * one key each. Searches are left out, since each keystroke would push out a screen. Returns how to erase all.
 */
export async function keepReplies(store: AppStore, storage: KeyValueStorage): Promise<() => void> {
  const saved = await readSaved(storage).catch((): [string, SavedReply][] => []);
  const oldestFirst = new Set(saved.map(([key]) => key));
  const restored = {
    status: QueryStatus.fulfilled,
    requestId: 'restored',
    startedTimeStamp: 0,
    error: undefined,
  } as const;
  const queries = Object.fromEntries(saved.map(([key, reply]) => [key, { ...toCached(reply), ...restored }]));
  store.dispatch(repliesRestored({ ...store.getState().api, queries }));

  function forget(key: string): void {
    if (oldestFirst.delete(key)) storage.remove(PREFIX + key).catch(ignore);
  }

  function save(key: string, entry: NonNullable<Entry>): void {
    if (typedSearch.safeParse(entry.originalArgs).success) return;
    oldestFirst.delete(key);
    oldestFirst.add(key);
    writeEntry(storage, PREFIX + key, toSaved(entry)).catch(ignore);
    [...oldestFirst].slice(0, -MAX_REPLIES).forEach(forget);
  }

  let seen = store.getState().api.queries;
  store.subscribe(() => {
    const [before, now] = [seen, store.getState().api.queries];
    if (now === before) return;
    seen = now;
    for (const [key, entry] of Object.entries(now)) {
      if (!entry || entry === before[key]) continue;
      if (entry.status === QueryStatus.fulfilled) save(key, entry);
      else if (entry.status === QueryStatus.rejected && isGone(entry.error as Failure)) forget(key);
    }
  });

  return () => {
    [...oldestFirst].forEach(forget);
    store.dispatch(api.util.resetApiState());
  };
}
