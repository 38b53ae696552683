import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { servePreview } from '../../../dev/builtPreview';
import { devSettings } from '../../../dev/settings';
import { type StandIns, startStandIns } from '../../../dev/standIns';
import type { Preferences } from '../../../mobile/src/store/slices/preferences';
import { createGateways } from '../../../server/src/gateways';
import { type Person, startTestServer, type TestServer } from '../../server/support/testServer';
import { controlLink, setOnline } from './phone';

export interface AppOptions {
  /** Starts signed in as this person. */
  as?: Pick<Person, 'token' | 'user'>;
  /** Starts at a deep link, such as `pargar://tools`. */
  link?: string;
  /** `null` is a first launch. */
  preferences?: Partial<Preferences> | null;
  offline?: boolean;
  /** Presets of `window.phone`. */
  phone?: object;
}

interface Fixtures {
  standIns: StandIns;
  /** The real server and gateways, with an empty database and a movable clock. */
  server: TestServer;
  /** Opens the app on a phone of its own. `page.reload()` is a restart. */
  openApp(options?: AppOptions): Promise<Page>;
}

async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

const settled: Partial<Preferences> = {
  theme: 'system',
  digits: 'persian',
  welcomed: true,
  field: null,
  standing: null,
  placeCode: null,
};

function phoneStorage({ as, preferences }: AppOptions) {
  const kept = (name: string, value: unknown) => ({
    name: `storage:${name}`,
    value: JSON.stringify({ version: 1, value }),
  });
  return [
    ...(preferences === null ? [] : [kept('preferences', { ...settled, ...preferences })]),
    ...(as
      ? [{ name: 'keychain', value: as.token }, kept('session', { account: as.user, signedIn: true })]
      : []),
  ];
}

export const test = base.extend<Fixtures>({
  async standIns({}, use) {
    const standIns = await startStandIns();
    await use(standIns);
    await standIns.stop();
  },

  async server({ standIns }, use) {
    const port = await freePort();
    const server = await startTestServer({
      env: { ...standIns.environment, PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` },
      gateways: createGateways(devSettings(standIns, port)),
      worker: true,
    });
    await use(server);
    await server.stop();
  },

  async openApp({ browser, server, standIns }, use) {
    const preview = await servePreview(server.url);
    const ourHosts = [preview.url, server.url, standIns.url].map((url) => new URL(url).host);
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    function watchHost(address: string) {
      const { host } = new URL(address);
      if (host && !ourHosts.includes(host)) faults.push(`Asked another host: ${address}`);
    }

    await use(async (options = {}) => {
      const origins = [{ origin: new URL(preview.url).origin, localStorage: phoneStorage(options) }];
      const context = await browser.newContext({
        storageState: { cookies: [], origins },
        reducedMotion: 'reduce',
      });
      contexts.push(context);
      context.on('request', (request) => watchHost(request.url()));
      context.on('weberror', (thrown) => faults.push(`Uncaught: ${thrown.error().stack}`));
      if (options.phone)
        await context.addInitScript((phone) => Object.assign(window, { phone }), options.phone);

      const page = await context.newPage();
      page.on('websocket', (socket) => watchHost(socket.url()));
      page.on('console', (message) => {
        // React reports here what an error boundary caught.
        if (message.type() === 'error' && /^\w*Error/.test(message.text())) faults.push(message.text());
      });
      await controlLink(page);
      if (options.offline) await setOnline(page, false);
      await page.goto(options.link ? `${preview.url}?link=${encodeURIComponent(options.link)}` : preview.url);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    await preview.stop();
    expect(faults).toEqual([]);
  },
});
