import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { servePreview } from '../../../dev/builtPreview';
import { type StandIns, startStandIns } from '../../../dev/standIns';
import type { TestServer } from '../../server/support/testServer';
import { controlLink, setOnline } from './phone';
import { type PhoneState, phoneStorage } from './phoneStorage';
import { startServerOn } from './server';

interface AppOptions extends PhoneState {
  /** Starts at a deep link, such as `pargar://tools`. */
  link?: string;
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

export const test = base.extend<Fixtures>({
  async standIns({}, use) {
    const standIns = await startStandIns();
    await use(standIns);
    await standIns.stop();
  },

  async server({ standIns }, use) {
    const server = await startServerOn(standIns);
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
