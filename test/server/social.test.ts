import {
  accountRoutes,
  type ItemType,
  limits,
  moderationRoutes,
  peopleRoutes,
  postRoutes,
  reportRoutes,
  searchRoutes,
  sharePath,
} from '@pargar/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { uploadDrawing, uploadImage, uploadVideo } from './support/content';
import { eventsOf } from './support/jobs';
import { serverForFile } from './support/serverForFile';
import { follow, foundGroup, idsOf, publishPost } from './support/social';

const server = await serverForFile();
const { guest } = server;
const named = (displayName: string) => server.signIn('member', { displayName });

describe('a post', () => {
  test('keeps its photos in order, open to guests until it is deleted', async () => {
    const author = await named('نگار');
    const urls = [(await uploadImage(author)).url, (await uploadImage(author)).url];
    const post = await publishPost(author, '  قالب‌بندی  ', urls);
    expect(post).toMatchObject({
      caption: 'قالب‌بندی',
      mediaType: 'photo',
      mediaUrls: urls,
      author: { displayName: 'نگار' },
    });
    expect((await guest.call(postRoutes.list)).items[0]).toEqual(post);
    expect((await guest.fetch(post.thumbUrls[1]!)).ok).toBe(true);

    await author.call(postRoutes.remove, { params: post });
    expect(idsOf(await guest.call(postRoutes.list))).not.toContain(post.id);
    expect((await guest.fetch(post.thumbUrls[1]!)).ok).toBe(false);
  });

  test('takes ten photos or one video, and names what is wrong with anything else', async () => {
    const author = await server.signIn();
    const photos: string[] = [];
    while (photos.length < 11) photos.push((await uploadImage(author)).url);
    const [photo, video] = [photos[0]!, (await uploadVideo(author)).url];
    const faultOf = async (mediaUrls: string[], caption = '') =>
      (await author.refusal(postRoutes.create, { body: { mediaUrls, caption } })).fields;

    expect(await faultOf(photos)).toEqual({ mediaUrls: 'too_many' });
    expect(await faultOf([])).toEqual({ mediaUrls: 'too_few' });
    expect(await faultOf([photo, video])).toEqual({ mediaUrls: 'video_not_alone' });
    expect(await faultOf([video, video])).toEqual({ mediaUrls: 'video_not_alone' });
    expect(await faultOf([(await uploadDrawing(author)).url])).toEqual({ mediaUrls: 'wrong_file_type' });
    expect(await faultOf([(await uploadImage(await server.signIn())).url])).toEqual({
      mediaUrls: 'upload_missing',
    });
    expect(await faultOf([photo], 'آ'.repeat(2001))).toEqual({ caption: 'too_long' });
    expect((await guest.call(peopleRoutes.get, { params: author })).postCount).toBe(0);

    expect((await publishPost(author, 'آ'.repeat(2000), photos.slice(1))).thumbUrls).toHaveLength(10);
    expect(await publishPost(author, '', [video])).toMatchObject({ mediaType: 'video', thumbUrls: [] });
  });

  test("shows a video's cover to guests for as long as the video", async () => {
    const author = await server.signIn();
    const mediaUrls = [(await uploadVideo(author)).url];
    const foreign = { mediaUrls, coverUrl: (await uploadImage(await server.signIn())).url };
    expect((await author.refusal(postRoutes.create, { body: foreign })).fields).toEqual({
      coverUrl: 'upload_missing',
    });

    const coverUrl = (await uploadImage(author)).url;
    const post = await author.call(postRoutes.create, { body: { mediaUrls, coverUrl } });
    expect(post).toMatchObject({ mediaUrls, thumbUrls: [`${coverUrl}/thumb`] });
    expect((await guest.fetch(post.thumbUrls[0]!)).ok).toBe(true);
    await author.call(postRoutes.remove, { params: post });
    expect((await guest.fetch(post.thumbUrls[0]!)).ok).toBe(false);
  });
});

describe('the feed', () => {
  test("pages through exactly the followed people's posts and one's own, however they interleave", async () => {
    const people = await server.signInMany(8);
    const reader = people[0]!;
    for (const person of people.slice(1, 6)) await follow(reader, person);

    const property = fc.asyncProperty(
      fc.array(fc.nat(7), { maxLength: 30, size: 'max' }),
      fc.integer({ min: 1, max: 5 }),
      async (authors, limit) => {
        await server.db
          .deleteFrom('posts')
          .where('authorId', 'in', idsOf({ items: people }))
          .execute();
        const expected: string[] = [];
        for (const author of authors) {
          const { id } = await server.db
            .insertInto('posts')
            .values({
              authorId: people[author]!.id,
              caption: '',
              mediaType: 'photo',
              mediaIds: [],
              bytes: 1,
              createdAt: server.clock.iso(),
            })
            .returning('id')
            .executeTakeFirstOrThrow();
          if (author < 6) expected.unshift(id);
        }
        const seen: string[] = [];
        let cursor: string | undefined;
        do {
          const page = await reader.call(postRoutes.feed, { query: { cursor, limit } });
          seen.push(...idsOf(page));
          cursor = page.nextCursor ?? undefined;
        } while (cursor);
        expect(seen).toEqual(expected);
      },
    );
    await fc.assert(property, { seed: 9, numRuns: 15 });
    expect(await reader.refusal(postRoutes.feed, { query: { cursor: 'eA' } })).toMatchObject({
      code: 'invalid_cursor',
    });
  });
});

describe('following', () => {
  test('counts once, tells once, brings earlier posts, and ends with an unfollow', async () => {
    const [sara, reza] = [await named('سارا'), await named('رضا')];
    const post = await publishPost(reza);
    const [first, second] = await Promise.all([follow(sara, reza), follow(sara, reza)]);
    expect(first).toEqual(second);
    expect((await sara.call(peopleRoutes.follows)).items).toEqual([first]);
    expect((await reza.call(peopleRoutes.follows)).items).toEqual([]);
    expect(idsOf(await sara.call(postRoutes.feed))).toEqual([post.id]);
    expect(await sara.call(peopleRoutes.get, { params: reza })).toMatchObject({
      following: true,
      followerCount: 1,
      followingCount: 0,
      postCount: 1,
    });
    expect(idsOf(await guest.call(peopleRoutes.followers, { params: reza }))).toEqual([sara.id]);
    expect((await sara.call(peopleRoutes.following, { params: sara })).items).toMatchObject([
      { id: reza.id, following: true },
    ]);

    await sara.call(peopleRoutes.unfollow, { params: reza });
    expect(idsOf(await sara.call(postRoutes.feed))).toEqual([]);
    await follow(sara, reza);
    expect(await eventsOf(reza, 'followed')).toEqual([{ type: 'followed', userId: sara.id, name: 'سارا' }]);
  });

  test('refuses oneself, nobody, and one more than the limit', async () => {
    const [sara, reza] = [await server.signIn(), await server.signIn()];
    const refusalOf = async (followeeId: string) =>
      (await sara.refusal(peopleRoutes.follow, { body: { followeeId } })).code;
    expect(await refusalOf(sara.id.toUpperCase())).toBe('follow_self');
    expect(await refusalOf(crypto.randomUUID())).toBe('not_found');
    await server.pool.query(
      `with added as (insert into users (created_at) select now() from generate_series(1, $2) returning id)
       insert into follows (follower_id, followee_id, created_at) select $1, id, now() from added`,
      [sara.id, limits.follows],
    );
    expect(await refusalOf(reza.id)).toBe('too_many_follows');
  });
});

describe('people', () => {
  const found = async (q: string) => idsOf(await guest.call(peopleRoutes.list, { query: { q } }));

  test('are found by their present name and bio, and never by or with a contact', async () => {
    const person = await server.signIn('member', { displayName: 'کیوان یزدانی', phone: '+989121112233' });
    expect(await found('كيوان')).toEqual([person.id]);
    expect(await found('09121112233')).toEqual([]);
    expect(JSON.stringify(await guest.call(peopleRoutes.get, { params: person }))).not.toContain(
      '9121112233',
    );

    await person.call(accountRoutes.updateMe, { body: { displayName: 'بهرام یزدانی', bio: 'نقشه‌بردار' } });
    expect(await found('کیوان')).toEqual([]);
    expect((await guest.call(searchRoutes.search, { query: { q: 'نقشه بردار' } })).groups).toMatchObject([
      { section: 'person', items: [{ id: person.id, title: 'بهرام یزدانی' }] },
    ]);
  });

  test('who posted lately are suggested, until they are suspended', async () => {
    const [author, moderator] = [await named('مزدک'), await server.signIn('moderator')];
    const post = await publishPost(author);
    expect(await found('')).toContain(author.id);
    expect(await found('')).not.toContain(moderator.id);
    expect(idsOf(await author.call(peopleRoutes.list))).not.toContain(author.id);

    await moderator.call(moderationRoutes.suspend, { params: author, body: { reason: 'تبلیغ' } });
    expect([...(await found('')), ...(await found('مزدک'))]).not.toContain(author.id);
    expect(idsOf(await guest.call(postRoutes.list))).not.toContain(post.id);
    expect((await moderator.call(peopleRoutes.get, { params: author })).suspended).toBe(true);
    expect(await guest.call(peopleRoutes.get, { params: author })).not.toHaveProperty('suspended');
  });
});

test('a reported post, group or profile keeps its share page until a moderator takes it down', async () => {
  const [owner, reporter, moderator] = [
    await named('ناسزاگو'),
    await server.signIn(),
    await server.signIn('moderator'),
  ];
  const post = await publishPost(owner, '<b>ناسزا</b>');
  const group = await foundGroup(owner, { name: 'ناسزاخانه', isPublic: true }, [reporter]);

  async function takeDown(targetType: ItemType, targetId: string) {
    const { caseId } = await reporter.call(reportRoutes.create, {
      body: { targetType, targetId, concern: 'offensive' },
    });
    await moderator.call(reportRoutes.takeDown, { params: { id: caseId }, body: { reason: 'توهین' } });
  }
  for (const [type, { id }] of [
    ['post', post],
    ['group', group],
    ['person', owner],
  ] as const) {
    const page = async () => (await guest.fetch(sharePath(type, id))).text();
    expect(await page()).toContain('ناسزا');
    expect(await page()).not.toContain('<b>');
    await takeDown(type, id);
    expect(await page()).not.toContain('ناسزا');
  }
  expect(await eventsOf(owner, 'item_taken_down')).toHaveLength(3);
  expect(await eventsOf(reporter, 'group_closed')).toHaveLength(1);
  expect((await guest.call(searchRoutes.search, { query: { q: 'ناسزا' } })).groups).toEqual([]);
  expect((await guest.fetch(post.mediaUrls[0]!)).ok).toBe(false);
});
