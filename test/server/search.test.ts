import {
  accountRoutes,
  groupRoutes,
  jobRoutes,
  limits,
  magazineRoutes,
  materialRoutes,
  moderationRoutes,
  reportRoutes,
  searchRoutes,
} from '@pargar/contract';
import { endOfTehranDay } from '@pargar/persian';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY } from '../../server/src/clock';
import { jobSearch } from '../../server/src/modules/jobs/search';
import { approve, submitMaterial, submitVideo, uploadPdf } from './support/content';
import { searchStage, unnamed } from './support/search';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const { guest } = server;
const { moderator, submit, publish, search, titles, clear } = await searchStage(server);
const lexicon = async () => (await sql`select word, items, titles from search_words`.execute(server.db)).rows;
beforeEach(async () => void (await clear()));

test('groups results by section, and each list takes q beside its filters', async () => {
  const member = await server.signIn('member', unnamed);
  await publish('طراح سازهٔ بتنی', { city: 'کرج', employer: 'پایاسازه' });
  await publish('ناظر بتن', { city: 'یزد' });
  await approve(moderator, await submitMaterial(member, { title: 'فناوری بتن' }));
  await approve(moderator, await submitVideo(member));
  const issue = { field: 'civil', issueNo: 7, date: '2026-05-01', description: 'بتن سبک' };
  const { id } = await moderator.call(magazineRoutes.create, {
    body: { ...issue, fileUrl: (await uploadPdf(moderator)).url },
  });

  expect((await search('بتن')).groups.map(({ section }) => section)).toEqual([
    'job',
    'material',
    'video',
    'magazine',
  ]);
  expect((await search('بتن كرج', { section: 'job' })).groups).toMatchObject([
    { items: [{ facts: ['پایاسازه', 'کرج'], excerpt: null }] },
  ]);
  expect((await guest.call(jobRoutes.list, { query: { q: 'بتن', city: 'یزد' } })).items).toMatchObject([
    { title: 'ناظر بتن' },
  ]);
  expect((await guest.call(jobRoutes.list, { query: { q: ' ' } })).items).toHaveLength(2);
  expect((await guest.call(materialRoutes.list, { query: { q: 'بتن', type: 'book' } })).items).toEqual([]);
  expect(await guest.call(materialRoutes.list, { query: { q: 'fjk' } })).toMatchObject({
    items: [{ title: 'فناوری بتن' }],
    correctedQuery: 'بتن',
  });
  await moderator.call(magazineRoutes.remove, { params: { id } });
});

test('a query that names a category finds what is filed under it, after the titles', async () => {
  const member = await server.signIn();
  for (const [title, categoryId, type] of [
    ['راهنمای رشتهٔ عمران', 'material-exams-3', 'book'],
    ['تیر و ستون', 'material-civil-2', 'pamphlet'],
    ['بال و بدنه', 'material-mechanical-8', 'book'],
  ]) {
    await approve(moderator, await submitMaterial(member, { title, categoryId, type, description: '…' }));
  }
  expect(await titles('عمران', 'material')).toEqual(['راهنمای رشتهٔ عمران', 'تیر و ستون']);
  for (const q of ['مهندسي عمران', 'جزوه‌های عمران', 'بتن', 'جزوه ستون'])
    expect(await titles(q, 'material'), q).toEqual(['تیر و ستون']);
  for (const q of ['کتاب بتن', 'مکان', 'فنی بال']) expect(await titles(q, 'material'), q).toEqual([]);
});

test.each([
  ['عمران', true],
  ['استخدام عمران', true],
  ['استخدام مهندس ناظر در یزد', true],
  ['نقشه', false],
])('search and a saved search agree on %j for a civil ad', async (q, finds) => {
  const ad = await publish('مهندس ناظر', { categoryId: 'job-civil-3', city: 'یزد' });
  expect(await titles(q)).toEqual(finds ? ['مهندس ناظر'] : []);
  expect((await jobSearch.matcherOf(server.ctx, ad))(q)).toBe(finds);
});

test('an item is found only while it is published, even as a suggestion', async () => {
  const spellings = ['ژئوتکنیک', 'ژئوتک', 'ژئوتکینک'];
  const expectHidden = async () => {
    for (const q of spellings) expect(await search(q)).toEqual({ groups: [] });
  };
  const ad = await submit('ژئوتکنیک');
  await expectHidden();
  await approve(moderator, ad);
  for (const q of spellings) expect(await titles(q)).toEqual(['ژئوتکنیک']);

  const edited = await ad.poster.call(jobRoutes.update, {
    params: { id: ad.id },
    body: { body: 'گودبرداری' },
  });
  await expectHidden();
  expect(await lexicon()).toEqual([]);
  await approve(moderator, edited);
  expect(await titles('گود برداری')).toEqual(['ژئوتکنیک']);

  server.clock.advanceTo(endOfTehranDay(ad.expiresAt));
  await expectHidden();
});

test('nothing private, taken down, suspended or erased is found, even as a correction', async () => {
  const expectFound = async (sections: string[]) => {
    for (const q of ['توربین', 'توربی', 'تورببن', 'j,vfdk'])
      expect(
        (await search(q)).groups.map(({ section }) => section),
        q,
      ).toEqual(sections);
  };
  const publishNamed = async () => {
    const ad = await publish('توربین');
    await ad.poster.call(accountRoutes.updateMe, { body: { displayName: 'گروه توربین' } });
    await expectFound(['job', 'person']);
    return ad;
  };
  const member = await server.signIn();
  const body = { reason: 'آگهی نادرست' };

  await member.call(groupRoutes.create, { body: { name: 'توربین', isPublic: false } });
  await expectFound([]);

  const ad = await publishNamed();
  await member.call(reportRoutes.create, { body: { ...body, targetType: 'job', targetId: ad.id } });
  const [reported] = (await moderator.call(reportRoutes.queue, { query: {} })).items;
  await moderator.call(reportRoutes.takeDown, { params: { id: reported.id }, body });
  await expectFound(['person']);
  await moderator.call(moderationRoutes.suspend, { params: { id: ad.poster.id }, body });
  await expectFound([]);

  await (await publishNamed()).poster.call(accountRoutes.requestDeletion);
  await server.pass(15 * DAY);
  await expectFound([]);
});

test('word counts stay exact through simultaneous approvals and a cascading delete', async () => {
  const words = ['الف', 'برق', 'جوش', 'سازه', 'کابل', 'موتور'];
  const ads = await Promise.all(words.map((word) => submit(word, { body: words.toReversed().join(' ') })));
  await Promise.all(ads.map((ad) => approve(moderator, ad)));
  expect(await lexicon()).toContainEqual({ word: 'برق', items: 6, titles: 1 });
  await server.db
    .deleteFrom('users')
    .where(
      'id',
      'in',
      ads.map(({ poster }) => poster.id),
    )
    .execute();
  expect(await lexicon()).toEqual([]);
});

test('the rebuild task indexes what is public afresh, and nothing else', async () => {
  await publish('نام پیشین');
  await submit('در انتظار');
  await server.db.updateTable('jobs').set({ title: 'جوشکار' }).execute();
  await sql`select graphile_worker.add_job('search.rebuild')`.execute(server.db);
  await server.runDueTasks();
  expect(await titles('جوشکار')).toEqual(['جوشکار']);
  expect(await lexicon()).toContainEqual({ word: 'جوشکار', items: 1, titles: 1 });
});

test('ranks the whole title, then titles, then bodies, at any page size', async () => {
  await publish('مقاومت مصالح');
  for (const title of ['حل مسائل مقاومت مصالح', 'مصالح و مقاومت آن‌ها']) await publish(title);
  for (const title of ['مدرس', 'مصالح نوین']) await publish(title, { body: 'آشنا با مقاومت مصالح' });

  for (const [q, limit] of [
    ['مقاومت مصالح', 1],
    ['مقاومت مصالح', 2],
    ['مقاومت مصلاح', 3],
    ['مقاومت مصالح', 5],
  ]) {
    const found = [];
    let cursor;
    do {
      const [group] = (await search(q, { section: 'job', limit, cursor })).groups;
      found.push(...group.items.map(({ title }) => title));
      cursor = group.nextCursor;
    } while (cursor);
    expect(found).toEqual([
      'مقاومت مصالح',
      'مصالح و مقاومت آن‌ها',
      'حل مسائل مقاومت مصالح',
      'مصالح نوین',
      'مدرس',
    ]);
  }
});

test('a match in the body comes with its passage', async () => {
  const filler = 'شرح کار روزانه در کارگاه '.repeat(20);
  await publish('نقشه‌کش', { body: `${filler}تسلط به AutoCAD لازم است ${filler}` });
  const { excerpt } = (await search('نقشه کش اتوکد')).groups[0].items[0];
  expect(excerpt).toMatch(/^….{0,30}تسلط به AutoCAD لازم است.{0,100}…$/);
});

test('a prefix with very many completions still finds the rarest', async () => {
  const letters = [...'بتجدرسلم'];
  const common = letters.flatMap((a) => letters.map((b) => `کار${a}${b}`)).join(' ');
  for (const title of ['یک', 'دو']) await publish(title, { body: common });
  await publish('کاریز');
  expect(await titles('کار')).toEqual(['کاریز', 'دو', 'یک']);
});

describe('when a query finds nothing', () => {
  beforeEach(async () => {
    await publish('مهندس مکانیک آزمایشگاه', {
      body: 'پروژه با Python و AutoCAD، برنامه‌نویس Kotlin. ETABS، برق، استاندارد 28000، شیراز',
    });
  });

  test.each([
    ['likns l;hkd;', 'مهندس مکانیک'],
    ['Likns', 'مهندس'],
    ['mv,Ci', 'پروژه'],
    ['حغفاخد', 'python'],
    ['مهندس شعفخزشی', 'مهندس autocad'],
    ['likns python', 'مهندس python'],
    ['مکاینک', 'مکانیک'],
    ['مکانک', 'مکانیک'],
    ['مهدس', 'مهندس'],
    ['آزمایشکاه', 'آزمایشگاه'],
    ['مهندص مکاانیک', 'مهندس مکانیک'],
    ['برنامه نویش', 'برنامه نویس'],
    ['برنامهنوبس', 'برنامه نویس'],
    ['pyhton', 'python'],
    ['اتوکذ', 'اتوکد'],
    ['pyt', 'python'],
    ['kotl', 'kotlin'],
  ])('%j is searched as %j', async (q, correctedQuery) => {
    expect(await search(q)).toMatchObject({ groups: [{ section: 'job' }], correctedQuery });
  });

  test.each(['برگ', '28001', 'ETAP', 'شیرود', 'مهندس شیمی'])('%j is left alone', async (q) => {
    expect(await search(q)).toEqual({ groups: [] });
  });
});

describe('bad input', () => {
  test('quotes, operators, wildcards and emoji are plain text', async () => {
    await publish(`مهندس 'برق' \\ & | ! 😀`);
    for (const q of ['"برق"', "برق':*", '!برق', '(برق', 'برق\\', '%برق_', 'برق 😀'])
      expect(await titles(q)).toHaveLength(1);
    for (const q of ['', '*', "'", '<->', '😀', '\u200c']) expect(await search(q)).toEqual({ groups: [] });
    const unit = fc.oneof(
      fc.constantFrom(...`برقمهندس ac'\\:*&|!()^@=`),
      fc.string({ unit: 'grapheme', maxLength: 1 }),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit }),
        async (q) => (await guest.send(searchRoutes.search, { query: { q } })).ok,
      ),
      { seed: 1405, numRuns: 150 },
    );
  });

  test.each([
    [{ q: 'برق\0' }, { fields: { q: 'invalid_characters' } }],
    [{ q: 'ب'.repeat(limits.searchLength + 1) }, { fields: { q: expect.stringContaining('too_') } }],
    [{ q: 'برق', section: 'orders' }, { code: 'invalid_input' }],
    [{ q: 'برق', cursor: '0..' }, { code: 'invalid_cursor' }],
    [{ q: 'برق', section: 'job', cursor: 'next' }, { code: 'invalid_cursor' }],
    [{ q: 'برق', section: 'job', cursor: '0.YWJj.' }, { code: 'invalid_cursor' }],
  ])('refuses request %#', async (query, refusal) => {
    await publish('برق');
    expect(await guest.refusal(searchRoutes.search, { query })).toMatchObject({ status: 400, ...refusal });
  });
});
