import { toLatinDigits } from '@pargar/persian';
import { expect, type Page, type WebSocketRoute } from '@playwright/test';
import type { StandIns } from '../../../dev/standIns';

/** Screens beneath the front one stay in the page, so text is looked for among what shows. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true }).first();

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();

export const tap = (page: Page, name: string | RegExp) => button(page, name).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).last().click();

export const field = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true }).last();

/** The newest code that the server sent to an e-mail address or phone. */
export async function caughtCode({ messages }: StandIns, to: string) {
  const newest = () => messages.find((message) => message.to === to);
  await expect.poll(newest).toBeDefined();
  return /\d{6}/.exec(toLatinDigits(newest()!.text))![0];
}

/** From the first step of the sign-in screen. */
export async function signInByEmail(page: Page, standIns: StandIns, email: string) {
  await tap(page, 'ورود با ایمیل');
  await field(page, 'ایمیل').fill(email);
  await tap(page, 'دریافت کد ورود');
  await field(page, 'کد ورود').fill(await caughtCode(standIns, email));
}

export const card = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) }).last();

export async function tapNotification(page: Page, title: string) {
  const find = () =>
    page.evaluate(
      (wanted) => window.phone.notifications.find((each) => each.title.includes(wanted))?.id,
      title,
    );
  await expect.poll(find).toBeDefined();
  await page.evaluate((id) => window.phone.tapNotification(id!), await find());
}

/** As when another app opens a `pargar://` link. */
export const openLink = (page: Page, link: string) =>
  page.evaluate((address) => window.phone.openLink(address), link);

const links = new WeakMap<Page, { online: boolean; sockets: WebSocketRoute[] }>();

/** Lets `setOnline` cut the chat socket too. It must precede the page's first load. */
export async function controlLink(page: Page) {
  const link = { online: true, sockets: [] as WebSocketRoute[] };
  links.set(page, link);
  await page.routeWebSocket('**/api/**', (socket) => {
    if (link.online) link.sockets.push(socket, socket.connectToServer());
    else void socket.close();
  });
}

/** Cuts or restores the way to the server. The app itself, as on a phone, still restarts. */
export async function setOnline(page: Page, online: boolean) {
  const link = links.get(page)!;
  link.online = online;
  if (online) await page.unroute('**/api/**');
  else {
    await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
    await Promise.all(link.sockets.splice(0).map((socket) => socket.close()));
  }
  await page.evaluate((event) => window.dispatchEvent(new Event(event)), online ? 'online' : 'offline');
}
