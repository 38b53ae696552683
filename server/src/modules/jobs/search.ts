import { tehranDay } from '@pargar/persian';
import { defineSearch } from '../search/service';

export const jobSearch = defineSearch({
  section: 'job',
  table: 'jobs',
  visible: (ctx) =>
    ctx.db
      .selectFrom('jobs')
      .select(['id', 'title', 'employer', 'city', 'body', 'publishedAt'])
      .where('status', '=', 'published')
      .where('expiresAt', '>=', tehranDay(ctx.clock.now())),
  describe: (_ctx, { title, employer, city, body, publishedAt }) => ({
    title,
    keywords: [employer, city],
    body,
    facts: [employer, city],
    publishedAt,
  }),
});
