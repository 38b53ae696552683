import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  hang,
  phoneWith,
  settle,
  signInReply,
  startOf,
  storedFile,
} from '../../../../test/fakes/downloadingPhone';
import { CHUNK_BYTES } from './transfer';

const MB = 2 ** 20;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a guest is asked to sign in, and the download then starts by itself', async () => {
  const file = storedFile(MB);
  const { device, launch } = phoneWith(file);
  const app = await launch();

  const declined = app.downloads.add(file.item);
  app.session.promptClosed();
  expect(await declined).toBe(false);
  expect(app.list()).toEqual([]);

  const adding = app.downloads.add(file.item);
  expect(app.session.isPrompting()).toBe(true);
  await app.session.begin(signInReply());
  app.session.promptClosed();
  await adding;
  await settle();

  expect(app.list()).toMatchObject([{ state: 'done' }]);
  expect([...device.files.disk.keys()]).toEqual([expect.stringMatching(/^جزوه-بتن\..*\.pdf$/)]);
  expect([...device.notifications.tray.values()]).toMatchObject([{ body: 'دانلود کامل شد.' }]);
  expect(device.notifications.progress).toBeNull();
});

test('killed twice, it ends byte for byte equal and asks again only for the chunk that was cut', async () => {
  const file = storedFile(5 * MB + 17);
  const { device, serve, launch, launchSignedIn } = phoneWith(file);
  const { requests, disk } = device.files;
  device.files.respond = (request) => ([3, 6].includes(requests.length) ? hang() : serve(request));

  let app = await launchSignedIn();
  await app.downloads.add(file.item);
  for (const cut of [3, 6]) {
    await settle();
    expect(requests).toHaveLength(cut);
    expect(device.notifications.progress).toMatchObject({ title: file.item.title });
    app.kill();
    disk.set('~half-a-chunk', Buffer.from('left by the kill'));
    app = await launch();
  }
  await settle();

  const starts = requests.map(startOf);
  expect(starts.length - new Set(starts).size).toBe(2);
  expect(app.list()).toMatchObject([{ state: 'done' }]);
  expect([...disk.values()].map((content) => content.equals(file.content))).toEqual([true]);
});

test('a chunk that lands after its app was replaced is not written twice', async () => {
  const file = storedFile(5 * MB);
  const { device, serve, launch, launchSignedIn } = phoneWith(file);
  const { files } = device;
  let landLate = () => {};
  vi.spyOn(files, 'append').mockImplementationOnce((source, target) => {
    const chunk = files.disk.get(source)!;
    landLate = () => void files.disk.set(target, chunk);
    return hang();
  });
  files.respond = (request) => {
    if (files.requests.length === 2) landLate();
    return files.requests.length === 3 ? hang() : serve(request);
  };

  let app = await launchSignedIn();
  await app.downloads.add(file.item);
  for (const requests of [1, 3]) {
    await vi.runAllTimersAsync();
    expect(files.requests).toHaveLength(requests);
    app.kill();
    app = await launch();
  }
  await vi.runAllTimersAsync();
  expect(app.list()).toMatchObject([{ state: 'done' }]);
  expect(files.disk.get(app.list()[0]!.localPath)!.equals(file.content)).toBe(true);
});

test('no run of faults yields a finished file that differs', async () => {
  const file = storedFile(3 * CHUNK_BYTES.least + 5);
  const faults = fc.array(fc.constantFrom('none', 'drop', 'short', 'portal', 'shifted', 'busy'), {
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(faults, async (script) => {
      const { device, serve, launchSignedIn } = phoneWith(file);
      device.files.respond = (request) => {
        const fault = script[device.files.requests.length - 1];
        if (fault === 'drop') throw new Error('Connection reset');
        if (fault === 'short') return { ...serve(request), body: Buffer.from('cut') };
        if (fault === 'portal') return { status: 200, headers: {}, body: Buffer.from('<html>top up</html>') };
        if (fault === 'shifted')
          return serve({
            ...request,
            headers: { ...request.headers, Range: `bytes=1-${CHUNK_BYTES.least}` },
          });
        return fault === 'busy' ? { status: 503, headers: {} } : serve(request);
      };
      const app = await launchSignedIn();
      await app.downloads.add(file.item);
      await vi.runAllTimersAsync();
      expect(app.list()).toMatchObject([{ state: 'done' }]);
      expect([...device.files.disk.values()].map((content) => content.equals(file.content))).toEqual([true]);
    }),
    { seed: 7, numRuns: 40 },
  );
});

test('it waits out any time offline, and goes on at reconnection', async () => {
  const file = storedFile(2 * MB);
  const { device, serve, launchSignedIn } = phoneWith(file);
  const app = await launchSignedIn();
  device.files.respond = (request) => {
    if (startOf(request) === 0) return serve(request);
    device.network.setOnline(false);
    throw new Error('No route to host');
  };
  await app.downloads.add(file.item);
  await vi.runAllTimersAsync();
  expect(app.list()).toMatchObject([{ state: 'queued' }]);
  expect(device.notifications.progress).toBeNull();

  device.files.respond = serve;
  device.network.setOnline(true);
  await settle();
  expect(app.list()).toMatchObject([{ state: 'done' }]);
  expect(device.files.requests.filter((request) => startOf(request) === 0)).toHaveLength(1);
});

test('a server that keeps failing fails that download, and the queue moves on', async () => {
  const [broken, sound] = [storedFile(10), storedFile(20)];
  const { device, serve, launchSignedIn } = phoneWith(broken, sound);
  device.files.respond = (request) =>
    request.url.endsWith(broken.item.fileUrl) ? { status: 500, headers: {} } : serve(request);
  const app = await launchSignedIn();
  await Promise.all([broken, sound, sound].map(({ item }) => app.downloads.add(item)));
  await vi.runAllTimersAsync();
  expect(app.list()).toMatchObject([{ state: 'done' }, { state: 'failed', failure: 'network' }]);
});

test('a file that cannot fit fails before any data is spent on it', async () => {
  const file = storedFile(2 * MB);
  const { device, launchSignedIn } = phoneWith(file);
  device.files.capacity = MB;
  const app = await launchSignedIn();
  await app.downloads.add(file.item);
  await settle();
  expect(app.list()).toMatchObject([{ state: 'failed', failure: 'storageFull' }]);
  expect(await app.downloads.outcomeOf(file.item)).toBe('storageFull');
  expect(device.files.requests).toEqual([]);
});

test('a disk that fills in the middle of a write fails clearly, and a retry keeps what was written', async () => {
  const file = storedFile(2 * MB);
  const { device, serve, launchSignedIn } = phoneWith(file);
  const app = await launchSignedIn();
  device.files.respond = (request) => {
    device.files.capacity = device.files.requests.length === 1 ? CHUNK_BYTES.least + 1000 : Infinity;
    return serve(request);
  };
  await app.downloads.add(file.item);
  await settle();
  expect(app.list()).toMatchObject([{ state: 'failed', failure: 'storageFull' }]);

  device.files.capacity = Infinity;
  await app.downloads.retry(app.list()[0]!);
  await settle();
  expect(startOf(device.files.requests[1]!)).toBe(1000);
  expect(device.files.disk.get(app.list()[0]!.localPath)!.equals(file.content)).toBe(true);
});

test.each([
  ['withdrawn', { status: 404, headers: {} }],
  ['replaced', { status: 206, headers: { 'content-range': 'bytes 262144-262145/999999' } }],
])('a file %s half-way is never marked done', async (_, reply) => {
  const file = storedFile(MB);
  const { device, serve, launchSignedIn } = phoneWith(file);
  device.files.respond = (request) => (startOf(request) === 0 ? serve(request) : reply);
  const app = await launchSignedIn();
  await app.downloads.add(file.item);
  await settle();
  expect(app.list()).toMatchObject([{ state: 'failed', failure: 'gone' }]);
  expect(device.files.disk.has(app.list()[0]!.localPath)).toBe(false);
});

test('an expired token asks for a sign-in, and the next chunk carries the new one', async () => {
  const file = storedFile(MB);
  const { device, serve, launchSignedIn } = phoneWith(file);
  device.files.respond = (request) =>
    startOf(request) > 0 && request.headers.Authorization !== 'Bearer new'
      ? { status: 401, headers: {} }
      : serve(request);
  const app = await launchSignedIn();
  await app.downloads.add({ ...file.item, fileUrl: `${file.item.fileUrl}?sig=expired` });
  await settle();
  expect(app.session.isPrompting()).toBe(true);
  await app.session.begin(signInReply('new'));
  app.session.promptClosed();
  await settle();
  expect(app.list()).toMatchObject([{ state: 'done' }]);
});

test('cancelling frees the space, and starting again at once begins anew', async () => {
  const file = storedFile(MB);
  const { device, serve, launchSignedIn } = phoneWith(file);
  device.files.respond = (request) => (device.files.requests.length === 2 ? hang() : serve(request));
  const app = await launchSignedIn();
  await app.downloads.add(file.item);
  await settle();
  app.downloads.remove(app.list()[0]!);
  await app.downloads.add(file.item);
  await settle();
  expect(startOf(device.files.requests[2]!)).toBe(0);
  expect(device.files.disk.get(app.list()[0]!.localPath)!.equals(file.content)).toBe(true);

  app.downloads.remove(app.list()[0]!);
  await settle();
  expect(device.files.disk.size).toBe(0);
  expect(device.notifications.tray.size).toBe(0);
});

test.each([false, true])(
  'signing out removes private files and keeps free ones (killed: %s)',
  async (killed) => {
    const [free, bought] = [
      storedFile(10),
      storedFile(20, { itemType: 'product', fileName: '../../نقشه.dwg' }),
    ];
    const { device, launch, launchSignedIn } = phoneWith(free, bought);
    let app = await launchSignedIn();
    await Promise.all([free, bought].map(({ item }) => app.downloads.add(item)));
    await settle();
    expect([...device.files.disk.keys()].filter((path) => !path.includes('/'))).toHaveLength(2);

    if (killed) app.kill();
    await app.session.end();
    await settle();
    if (killed) app = await launch();
    await settle();
    expect(app.list()).toMatchObject([{ itemType: 'material', state: 'done' }]);
    expect([...device.files.disk.values()]).toEqual([free.content]);
  },
);

test('signing out stops a running download, and a free one goes on from the same byte', async () => {
  const [free, unpublished] = [storedFile(MB), storedFile(20, { itemType: 'submission' })];
  const { device, serve, launchSignedIn } = phoneWith(free, unpublished);
  const { requests, disk } = device.files;
  device.files.respond = (request) => (requests.length === 3 ? hang() : serve(request));
  const app = await launchSignedIn();
  for (const { item } of [unpublished, free]) await app.downloads.add(item);
  await settle();
  await app.session.end();
  await settle();
  expect(app.list()).toMatchObject([{ itemType: 'material', failure: 'signedOut' }]);
  expect(device.notifications.progress).toBeNull();

  await app.session.begin(signInReply());
  await app.downloads.retry(app.list()[0]!);
  await settle();
  expect(startOf(requests[3]!)).toBe(CHUNK_BYTES.least);
  expect([...disk.values()].map((content) => content.equals(free.content))).toEqual([true]);
});

test('a finished file that has vanished can be downloaded again', async () => {
  const file = storedFile(10);
  const { device, launchSignedIn } = phoneWith(file);
  const app = await launchSignedIn();
  await app.downloads.add(file.item);
  await settle();
  device.files.disk.clear();
  expect(await app.downloads.isOnPhone(app.list()[0]!)).toBe(false);
  expect(app.list()).toMatchObject([{ failure: 'missing' }]);
  await app.downloads.add(file.item);
  await settle();
  expect(await app.downloads.isOnPhone(app.list()[0]!)).toBe(true);
});
