import { chatRoutes } from '@pargar/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { ChatSocket } from '../../mobile/src/device';
import { createSocketIo } from '../../mobile/src/device/socketIo';
import { openCoreServices } from '../../mobile/src/services/coreServices';
import { createLive } from '../../mobile/src/services/live/live';
import { liveList } from '../../mobile/src/services/live/liveCache';
import { reachabilityChanged } from '../../mobile/src/store/slices/connection';
import { createFakeDevice } from '../fakes/device';
import { serverForFile } from './support/serverForFile';
import { connectSocket } from './support/socket';
import type { Person } from './support/testServer';

// The app's own chat services against the real server, over a socket that can lose things.
const server = await serverForFile();
const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 60_000 });

function newPhone() {
  const loses = { event: (_payload: { text?: string }) => false, acks: false };
  const socket: ChatSocket = {
    open(token, { onStatus, onEvent }) {
      const real = createSocketIo(server.url).open(token, {
        onStatus,
        onEvent: (name, payload) => loses.event(payload as object) || onEvent(name, payload),
      });
      return {
        ...real,
        send: (...sent) => real.send(...sent).then((ack) => (loses.acks ? Promise.reject(new Error()) : ack)),
      };
    },
  };
  const device = { ...createFakeDevice(), socket };

  async function launch({ online = true } = {}) {
    const core = await openCoreServices(device, server.url);
    const setOnline = (value: boolean) => core.store.dispatch(reachabilityChanged(value));
    setOnline(online);
    const live = createLive(core);
    const kill = live.start();
    onTestFinished(kill);
    return {
      ...core,
      ...live,
      kill,
      setOnline,
      outbox: () => core.store.getState().outbox,
      say: (conversationId: string, text: string) =>
        live.chat.send({ conversationId, text, mediaUrl: null, thumbUrl: null }),
    };
  }
  return { device, loses, launch };
}

async function scene(options?: { online: boolean }) {
  const [sara, reza] = [await server.signIn(), await server.signIn('member', { displayName: 'رضا' })];
  const { id } = await sara.call(chatRoutes.open, { body: { userId: reza.id } });
  const phone = newPhone();
  const app = await phone.launch(options);
  await app.session.begin(sara);
  return { sara, reza, id, phone, app };
}

const stored = async (reader: Person, id: string) =>
  (await reader.call(chatRoutes.messages, { params: { id } })).items.map(({ text }) => text).reverse();

test('queued messages outlive a restart and go out in order, past one that is refused', async () => {
  const { reza, id, phone, app } = await scene({ online: false });
  app.say(id, 'یک');
  app.say(reza.id, 'به گفت‌وگویی که نیست');
  app.say(id, 'دو');
  app.say(id, 'سه');
  await eventually(async () => expect(await phone.device.storage.get('outbox')).toContain('سه'));
  app.kill();

  const restarted = await phone.launch();
  await eventually(() => expect(restarted.outbox()).toMatchObject([{ refusal: { code: 'not_found' } }]));
  expect(await stored(reza, id)).toEqual(['یک', 'دو', 'سه']);
});

test('a message whose ack is lost is sent again and stored once', async () => {
  const { reza, id, phone, app } = await scene();
  phone.loses.acks = true;
  app.say(id, 'یک');
  app.say(id, 'دو');
  await eventually(async () => expect(await stored(reza, id)).toEqual(['یک']));

  app.setOnline(false);
  phone.loses.acks = false;
  app.setOnline(true);
  await eventually(() => expect(app.outbox()).toEqual([]));
  expect(await stored(reza, id)).toEqual(['یک', 'دو']);
});

test('a revoked token keeps the queue for the same person, and never sends it as another', async () => {
  for (const next of ['same', 'other'] as const) {
    const { sara, reza, id, app } = await scene({ online: false });
    app.say(id, 'از سارا');
    await server.db.deleteFrom('sessions').where('userId', '=', sara.id).execute();
    app.setOnline(true);
    await eventually(() => expect(app.session.isPrompting()).toBe(true));
    expect(app.outbox()).toEqual([expect.not.objectContaining({ refusal: expect.anything() })]);

    await app.session.begin(
      next === 'same' ? await server.signIn('member', { email: sara.user.email! }) : reza,
    );
    app.session.promptClosed();
    app.say(id, 'بعدی');
    await eventually(() => expect(app.outbox()).toEqual([]));
    expect(await stored(reza, id)).toEqual(next === 'same' ? ['از سارا', 'بعدی'] : ['بعدی']);
  }
});

test('a thread fetches the messages whose events were lost', async () => {
  const { reza, id, phone, app } = await scene();
  const thread = liveList(app.store, chatRoutes.messages, { params: { id } });
  await eventually(() => expect(app.link.isConnected()).toBe(true));
  await thread.refetch();

  phone.loses.event = ({ text }) => text === 'دو' || text === 'سه';
  const other = await connectSocket(server, reza);
  for (const text of ['یک', 'دو', 'سه', 'چهار']) await other.say(id, text);
  await eventually(() => expect(thread.pages()![0]!.items.map(({ seq }) => seq)).toEqual([4, 3, 2, 1]));
  const { tray } = phone.device.notifications;
  expect([...tray.values()]).toMatchObject([{ title: 'رضا', body: 'چهار' }]);

  const [shown] = tray.values();
  const heardAgain = new Promise((resolve) => app.link.on('message:new', resolve));
  await other.say(id, 'چهار', { clientId: thread.pages()![0]!.items[0]!.clientId });
  await heardAgain;
  expect([...tray.values()][0]).toBe(shown);

  await app.signOut();
  expect(phone.device.notifications.tray.size).toBe(0);
  expect(thread.pages()).toBeUndefined();
  expect(app.link.isConnected()).toBe(false);
});

test("a thread's newest message shows although its event was lost with the server's listener", async () => {
  const { reza, id, phone, app } = await scene();
  const thread = liveList(app.store, chatRoutes.messages, { params: { id } });
  await eventually(() => expect(app.link.isConnected()).toBe(true));
  await thread.refetch();
  app.chat.watch(id);

  phone.loses.event = ({ text }) => text === 'آخرین';
  await (await connectSocket(server, reza)).say(id, 'آخرین');
  expect(thread.pages()![0]!.items).toEqual([]);
  await server.pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'LISTEN%'`);
  await eventually(() => expect(thread.pages()![0]!.items).toMatchObject([{ text: 'آخرین' }]));
});
