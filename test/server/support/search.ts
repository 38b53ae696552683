import { type JobInput, jobRoutes, searchRoutes } from '@pargar/contract';
import { addDays, tehranDay } from '@pargar/persian';
import { approve } from './content';
import type { TestServer } from './testServer';

/** A member who has a name would be found too. */
export const unnamed = { displayName: '' };

/** Ads whose only words, beside «استخدام», are the ones that a test gives them. */
export async function searchStage(server: TestServer) {
  const moderator = await server.signIn('moderator', unnamed);

  async function submit(title: string, given: Partial<JobInput> = {}) {
    const poster = await server.signIn('member', unnamed);
    const expiresAt = addDays(tehranDay(server.clock.now()), 30);
    const body = {
      categoryId: 'job-related',
      employer: '…',
      city: '…',
      kind: 'full',
      body: '…',
      expiresAt,
      title,
      ...given,
    };
    return { ...(await poster.call(jobRoutes.create, { body })), poster };
  }

  async function publish(title: string, given?: Partial<JobInput>) {
    const ad = await submit(title, given);
    await approve(moderator, ad);
    return ad;
  }

  const search = (q: string, more = {}) => server.guest.call(searchRoutes.search, { query: { q, ...more } });
  const titles = async (q: string, section = 'job') =>
    (await search(q, { section, limit: 50 })).groups.flatMap(({ items }) => items.map(({ title }) => title));

  return {
    moderator,
    submit,
    publish,
    search,
    titles,
    clear: () =>
      server.pool.query('delete from submissions; delete from groups; update users set search = null'),
  };
}
