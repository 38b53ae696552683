import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { chatRoutes, orderRoutes, type Product } from '@pargar/contract';
import { afterAll, vi } from 'vitest';
import type { Client } from '../../../dev/apiClient';
import { visitBank } from '../../../dev/standIns/bank';
import { createSocketIo } from '../../../mobile/src/device/socketIo';
import { openCoreServices } from '../../../mobile/src/services/coreServices';
import { createLive } from '../../../mobile/src/services/live/live';
import { liveList } from '../../../mobile/src/services/live/liveCache';
import { reachabilityChanged } from '../../../mobile/src/store/slices/connection';
import { createFakeDevice } from '../../fakes/device';
import { upload } from '../support/content';
import { orderBody, paymentPath } from '../support/store';
import type { Person } from '../support/testServer';

/** Tries again after a lost connection or "unavailable", as a person would. Any other answer fails the test. */
async function persist<T>(attempt: () => Promise<T>): Promise<T> {
  for (let triesLeft = 500; ; triesLeft--) {
    try {
      return await attempt();
    } catch (error) {
      if (triesLeft === 0 || !/fetch failed|terminated|"unavailable"/.test(String(error))) throw error;
      await setTimeout(100);
    }
  }
}

/** Orders one unit and pays for it at the bank. Resolves to the order's id. */
export async function checkOut(buyer: Client, product: Product) {
  const request = { body: orderBody(product), headers: { 'idempotency-key': randomUUID() } };
  const order = await persist(() => buyer.call(orderRoutes.create, request));
  const path = await persist(() => paymentPath(buyer, order));
  const open = (address: string) =>
    persist(async () => {
      const response = await buyer.fetch(address);
      const page = await response.text();
      if (!response.ok) throw new Error(page);
      return page;
    });
  const atBank = await visitBank(`data:,${encodeURIComponent(await open(path))}`);
  await atBank.choose('pay');
  await open(`${path}/callback`);
  return order.id;
}

export const drawing = `  0\nSECTION\n${'999\nplan\n'.repeat(20_000)}  0\nENDSEC\n  0\nEOF\n`;

export const sendDrawing = async (member: Client) =>
  (await persist(() => upload(member, drawing, 'a.dxf'))).id;

/** The app's own chat services with one thread open, for as long as the test file. */
export async function chatPhoneForFile(url: string, person: Person, conversationId: string) {
  // As it ships, without Redux's slow checks of every action.
  vi.stubEnv('NODE_ENV', 'production');
  const core = await openCoreServices({ ...createFakeDevice(), socket: createSocketIo(url) }, url);
  core.store.dispatch(reachabilityChanged(true));
  const { chat, start } = createLive(core);
  afterAll(start());
  await core.session.begin(person);
  const thread = liveList(core.store, chatRoutes.messages, { params: { id: conversationId } });
  await thread.refetch();
  chat.watch(conversationId);

  const typed: string[] = [];
  return {
    id: person.id,
    typed,
    type() {
      const text = `پیام ${typed.length + 1}`;
      typed.push(text);
      chat.send({ conversationId, text, mediaUrl: null, thumbUrl: null });
    },
    outbox: () => core.store.getState().outbox,
    /** Newest first. */
    shown: () => thread.pages()!.flatMap(({ items }) => items),
  };
}
