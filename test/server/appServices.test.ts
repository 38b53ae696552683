import { once } from 'node:events';
import { createServer, type IncomingMessage, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { accountRoutes, materialRoutes, submissionRoutes } from '@pargar/contract';
import axios from 'axios';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { api } from '../../mobile/src/services/api';
import { patchReplies } from '../../mobile/src/services/cachePatches';
import { openCoreServices } from '../../mobile/src/services/coreServices';
import { requestOf } from '../../mobile/src/services/request';
import { reachabilityChanged } from '../../mobile/src/store/slices/connection';
import { draftChanged } from '../../mobile/src/store/slices/drafts';
import { preferencesChanged } from '../../mobile/src/store/slices/preferences';
import { selectUser } from '../../mobile/src/store/slices/session';
import { selectSaveFailed } from '../../mobile/src/store/slices/unsaved';
import { createFakeDevice } from '../fakes/device';
import { approve, submitMaterial, uploadPdf } from './support/content';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const draft = { form: 'job', values: { title: 'نقشه‌کش' } };
const failure = (code: string) => ({ failure: { code } });
const written = () => new Promise(setImmediate);

async function signedInApp(url = server.url) {
  const [device, person] = [createFakeDevice(), await server.signIn()];
  const app = await openCoreServices(device, url);
  await app.session.begin(person);
  const restart = () => written().then(() => openCoreServices(device, url));
  return { ...app, device, person, restart };
}

/** Passes requests to the server and notes its replies, the first `lost` of which never arrive. */
async function watchedLink({ lost = 0 } = {}) {
  const replies: IncomingMessage[] = [];
  const proxy = createServer((incoming, outgoing) => {
    const { method, headers } = incoming;
    incoming.pipe(
      request(server.url + incoming.url, { method, headers }, (reply) => {
        if (replies.push(reply) > lost) reply.pipe(outgoing.writeHead(reply.statusCode!, reply.headers));
        else reply.resume().on('end', () => outgoing.destroy());
      }),
    );
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => void proxy.close());
  return { url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`, replies };
}

afterEach(() => vi.useRealTimers());

describe('the session', () => {
  it('is restored from the phone alone', async () => {
    const { restart, person } = await signedInApp('http://unused.invalid');
    const { store, session } = await restart();
    expect([selectUser(store.getState()), session.token()]).toEqual([person.user, person.token]);
  });

  it('asks once after several 401s, erases nothing, and runs each request again', async () => {
    const { session, http, store, person } = await signedInApp();
    store.dispatch(draftChanged(draft));
    await person.call(accountRoutes.signOut);
    const prompted = vi.fn(async () => {
      await session.begin(await server.signIn('member', { email: person.user.email! }));
      session.promptClosed();
    });
    session.onPrompt(prompted);

    const replies = await Promise.all([1, 2, 3].map(() => http.call(accountRoutes.me, {})));
    expect(replies.map(({ id }) => id)).toEqual([person.id, person.id, person.id]);
    expect(prompted).toHaveBeenCalledOnce();
    expect(store.getState().drafts).toEqual([draft]);
  });

  it('never finishes one account’s request under another, or shows it their drafts', async () => {
    const { session, write, store, person } = await signedInApp();
    const other = await server.signIn();
    store.dispatch(draftChanged(draft));
    await person.call(accountRoutes.signOut);
    session.onPrompt(() => void session.begin(other).then(session.promptClosed));

    await expect(write(accountRoutes.updateMe, { body: { bio: 'عمران' } })).rejects.toMatchObject(
      failure('cancelled'),
    );
    expect((await other.call(accountRoutes.me)).bio).toBeNull();
    expect(store.getState().drafts).toEqual([]);
  });

  it('at sign-out revokes the token and leaves nothing private, but keeps the settings', async () => {
    const { device, store, person, signOut, restart } = await signedInApp();
    store.dispatch(preferencesChanged({ theme: 'dark' }));
    store.dispatch(draftChanged(draft));
    await store.dispatch(api.endpoints.read.initiate(requestOf(accountRoutes.me, {})));
    await vi.waitFor(() => expect([...device.storage.values.keys()].join()).toContain('reply:'));

    await signOut();
    expect((await restart()).store.getState().preferences.theme).toBe('dark');
    expect([...device.storage.values].join()).not.toMatch(new RegExp(`${person.id}|${draft.values.title}`));
    await expect.poll(() => device.keychain.token, { timeout: 60_000 }).toBeNull();
    expect((await person.send(accountRoutes.me)).status).toBe(401);
  });

  it('never uses a token that was signed out offline, and revokes it later without harm to the next', async () => {
    const { device, person, signOut, restart } = await signedInApp();
    const beforeSignOut = await written().then(() => device.storage.values.get('session')!);
    vi.spyOn(axios, 'post').mockRejectedValueOnce(new Error('Network Error'));
    await signOut();
    await written();
    // As if the app were ended before it stored the sign-out.
    device.storage.values.set('session', beforeSignOut);

    const [again, next] = [await restart(), await server.signIn()];
    expect(again.session.token()).toBeNull();
    expect((await person.send(accountRoutes.me)).status).toBe(200);
    await Promise.all([again.finishSignOuts(), again.session.begin(next)]);
    expect((await person.send(accountRoutes.me)).status).toBe(401);
    expect(device.keychain.token).toBe(next.token);
    expect((await again.http.call(accountRoutes.me, {})).id).toBe(next.id);
  });
});

it('an unchanged reply costs a 304, for a member, for each page and after a restart', async () => {
  const link = await watchedLink();
  const { device, store, person, restart } = await signedInApp(link.url);
  await Promise.all([submitMaterial(person), submitMaterial(person)]);
  const [me, mine] = [
    requestOf(accountRoutes.me, {}),
    requestOf(submissionRoutes.mine, { query: { limit: 1 } }),
  ];
  const readMe = (from = store) =>
    from.dispatch(api.endpoints.read.initiate(me, { forceRefetch: true })).unwrap();
  const readMine = (from = store, direction?: 'forward') =>
    from.dispatch(api.endpoints.list.initiate(mine, { forceRefetch: true, direction })).unwrap();
  const statuses = () => link.replies.splice(0).map(({ statusCode }) => statusCode);

  await readMe();
  await readMine();
  const { pages } = await readMine(store, 'forward');
  expect(statuses()).toEqual([200, 200, 200]);
  expect((await readMine()).pages).toEqual(pages);
  // React Native on Android would try to unzip the missing body.
  expect(link.replies[0]!.headers['content-encoding']).toBeUndefined();
  expect(statuses()).toEqual([304, 304]);

  const saved = () => [...device.storage.values.keys()].filter((key) => key.startsWith('reply:'));
  await expect.poll(saved, { timeout: 60_000 }).toHaveLength(2);
  const again = (await restart()).store;
  expect([await readMe(again), (await readMine(again)).pages]).toEqual([person.user, pages.slice(0, 1)]);
  expect(statuses()).toEqual([304, 304]);

  again.dispatch(patchReplies(accountRoutes.me, (user) => (user.bio = 'حدس')));
  expect((await readMe(again)).bio).toBeNull();
  await person.call(accountRoutes.updateMe, { body: { bio: 'برق' } });
  expect([(await readMe(again)).bio, (await readMe(again)).bio]).toEqual(['برق', 'برق']);
  expect(statuses()).toEqual([200, 200, 304]);
});

describe('the write path', () => {
  it('creates nothing twice when a reply is lost and the app restarts', async () => {
    const { write, person, restart } = await signedInApp((await watchedLink({ lost: 1 })).url);
    const { url: fileUrl } = await uploadPdf(person);
    const { categoryId } = await submitMaterial(await server.signIn());
    const body = { categoryId, type: 'book', title: 'استاتیک', description: 'کتاب درس', fileUrl } as const;

    await expect(write(materialRoutes.create, { body })).rejects.toMatchObject(failure('offline'));
    const again = await restart();
    await again.write(materialRoutes.create, { body });
    expect((await person.call(submissionRoutes.mine)).items).toHaveLength(1);
    await again.write(materialRoutes.create, { body });
    expect((await person.call(submissionRoutes.mine)).items).toHaveLength(2);
  });

  it('sends nothing offline', async () => {
    const { write, store, person } = await signedInApp();
    store.dispatch(reachabilityChanged(false));
    await expect(write(accountRoutes.updateMe, { body: { bio: 'برق' } })).rejects.toMatchObject(
      failure('offline'),
    );
    expect((await person.call(accountRoutes.me)).bio).toBeNull();
  });
});

it('an upload may take minutes, and gives up after 20 s without progress', async () => {
  const { upload, device } = await signedInApp();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  device.uploader.respond = () => new Promise(() => {});
  const outcome = upload({ uri: 'file:///a.pdf', name: 'a.pdf', type: 'application/pdf', size: 100 }).catch(
    (error) => error,
  );
  for (let sent = 1; sent <= 10; sent++) {
    await vi.advanceTimersByTimeAsync(19_000);
    device.uploader.requests[0]!.onProgress(sent, 100);
  }
  expect(device.uploader.requests[0]!.signal.aborted).toBe(false);
  await vi.advanceTimersByTimeAsync(20_000);
  expect(await outcome).toMatchObject(failure('timeout'));
});

describe('phone storage', () => {
  it('sets a damaged entry aside and keeps the others', async () => {
    const { device, store, restart } = await signedInApp();
    store.dispatch(draftChanged(draft));
    device.storage.values.set('preferences', '{"version":1,"val');
    device.storage.values.set('reply:read({})', 'null');

    const state = (await restart()).store.getState();
    expect([state.preferences.theme, state.drafts]).toEqual(['system', [draft]]);
    expect(device.storage.values.get('damaged:preferences')).toBe('{"version":1,"val');
  });

  it('says when a save failed, until one succeeds', async () => {
    const { device, store } = await signedInApp();
    await written();
    vi.spyOn(device.storage, 'set').mockRejectedValueOnce(new Error('Disk full'));
    for (const failed of [true, false]) {
      store.dispatch(draftChanged(draft));
      await written();
      expect(selectSaveFailed(store.getState())).toBe(failed);
    }
  });

  it('keeps the first page of a list, and drops an item that is gone', async () => {
    const { store, person, restart } = await signedInApp();
    const moderator = await server.signIn('moderator');
    const materials = [await submitMaterial(person), await submitMaterial(person)];
    for (const material of materials) await approve(moderator, material);
    const params = { id: materials[0]!.id };
    const [list, item] = [
      requestOf(materialRoutes.list, { query: { limit: 1 } }),
      requestOf(materialRoutes.get, { params }),
    ];
    await store.dispatch(api.endpoints.list.initiate(list));
    await store.dispatch(api.endpoints.list.initiate(list, { direction: 'forward' }));
    await store.dispatch(api.endpoints.read.initiate(item));
    const restored = async () => {
      const state = (await restart()).store.getState();
      return [
        api.endpoints.list.select(list)(state).data?.pages.length,
        api.endpoints.read.select(item)(state).isSuccess,
      ];
    };
    await expect.poll(restored, { timeout: 60_000 }).toEqual([1, true]);

    await person.call(materialRoutes.remove, { params });
    await store.dispatch(api.endpoints.read.initiate(item, { forceRefetch: true }));
    await expect.poll(restored, { timeout: 60_000 }).toEqual([1, false]);
  });
});
