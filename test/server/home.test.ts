import { homeRoutes } from '@pargar/contract';
import { expect, it } from 'vitest';
import { approve } from '../../dev/sample/approve';
import { submitMaterial } from './support/content';
import { codeOf, jobBoard } from './support/jobs';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const { poster, moderator, publish, submit } = await jobBoard(server);
await publish({ title: 'ناظر در شیراز', city: 'شیراز', minExperience: 5 });
await publish({ title: 'کارآموز', internship: true });
for (const title of ['محاسب', 'مترور']) await publish({ title, minExperience: 5 });
await publish({ title: 'تابلوساز', categoryId: 'job-electrical' });
await submit({ title: 'در انتظار بررسی' });
await approve(moderator, await submitMaterial(poster, { title: 'تحلیل سازه' }));
await approve(
  moderator,
  await submitMaterial(poster, { title: 'مدار', categoryId: 'material-electrical-1' }),
);

const titles = (items: { title: string }[]) => items.map(({ title }) => title);

it('puts the field, the city and what suits a student first, and hides nothing else', async () => {
  const query = { field: 'civil', standing: 'student', placeCode: codeOf('شیراز') } as const;
  const home = await server.guest.call(homeRoutes.get, { query });
  expect(home.freshJobs).toEqual({ count: 1, field: 'civil', placeCode: query.placeCode });
  expect(titles(home.fieldJobs)).toEqual(['ناظر در شیراز', 'کارآموز', 'مترور']);
  expect(titles(home.jobs)).toEqual(['تابلوساز', 'محاسب']);
  expect([titles(home.fieldMaterials), titles(home.materials)]).toEqual([['تحلیل سازه'], ['مدار']]);
});

it('widens the count of new ads until there are some', async () => {
  const freshFor = async (field: 'civil' | 'hse') =>
    (await server.guest.call(homeRoutes.get, { query: { field, placeCode: codeOf('تبریز') } })).freshJobs;
  expect(await freshFor('civil')).toEqual({ count: 4, field: 'civil', placeCode: null });
  expect(await freshFor('hse')).toEqual({ count: 5, field: null, placeCode: null });
});
