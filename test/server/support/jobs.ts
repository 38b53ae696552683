import { applicationRoutes, type InboxEvent, inboxRoutes, type JobInput, jobRoutes } from '@pargar/contract';
import { addDays, resolvePlace, tehranDay } from '@pargar/persian';
import type { Client } from '../../../dev/apiClient';
import { approve } from '../../../dev/sample/approve';
import type { TestServer } from './testServer';

export const millions = (tomans: number) => tomans * 10_000_000;
export const codeOf = (city: string) => resolvePlace(city)!.code;
export const inDays = (server: TestServer, days: number) => addDays(tehranDay(server.clock.now()), days);

/** An ad with only the fields that are required. */
export const plainAd = (server: TestServer): JobInput => ({
  categoryId: 'job-civil-4',
  title: 'کارشناس دفتر فنی',
  employer: 'سازه‌پردازان زاینده‌رود',
  city: 'اصفهان',
  kind: 'full',
  body: 'تهیهٔ صورت‌وضعیت و متره',
  expiresAt: inDays(server, 30),
});

export const applyTo = (seeker: Client, { id }: { id: string }, note?: string) =>
  seeker.call(applicationRoutes.create, { params: { id }, body: { note } });

/** Oldest first. */
export async function eventsOf(person: Client, type: InboxEvent['type']) {
  const { items } = await person.call(inboxRoutes.list, { query: { limit: 50 } });
  return items.flatMap(({ event }) => (event.type === type ? [event] : [])).reverse();
}

/** A poster and a moderator of their own. */
export async function jobBoard(server: TestServer) {
  const [poster, moderator] = [await server.signIn(), await server.signIn('moderator')];
  const submit = (given: Partial<JobInput> = {}) =>
    poster.call(jobRoutes.create, { body: { ...plainAd(server), ...given } });
  async function publish(given?: Partial<JobInput>) {
    const ad = await submit(given);
    await approve(moderator, ad);
    return { ...ad, params: { id: ad.id } };
  }
  return { poster, moderator, submit, publish };
}
