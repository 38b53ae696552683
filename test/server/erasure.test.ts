import { randomUUID } from 'node:crypto';
import { accountRoutes, magazineRoutes, moderationRoutes } from '@pargar/contract';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../server/src/clock';
import { uploadImage, uploadPdf } from './support/content';
import { columnsWithTraces, type Footprint, onDisk, personal } from './support/erasure';
import { serverForFile } from './support/serverForFile';
import { publishPost } from './support/social';
import { buy, publishProduct } from './support/store';
import type { Person } from './support/testServer';

// Each area tells what the person did there, in erasure/<area>.ts.
const footprints = Object.values(
  import.meta.glob<Footprint>('./erasure/*.ts', { eager: true, import: 'footprint' }),
);

const server = await serverForFile();

function withKeys(person: Person): Person {
  const call: Person['call'] = (route, input) =>
    person.call(route, { headers: { 'idempotency-key': randomUUID() }, ...input! });
  return { ...person, call };
}

const exists = async (person: Person) => (await person.send(accountRoutes.me)).ok;

test('an erasure leaves the name, contacts, address and words in no table, and the files nowhere', async () => {
  const person = withKeys(
    await server.signIn('member', { phone: '+989127654321', displayName: personal.name }),
  );
  const [other, moderator] = [withKeys(await server.signIn()), withKeys(await server.signIn('moderator'))];
  await person.call(accountRoutes.requestDeletion);

  // They are active to the last minute, so that no sweep of expired rows can do the erasure's work.
  await server.pass(14 * DAY - 2 * MINUTE);
  const outliving: string[] = [];
  const checks = [];
  for (const footprint of footprints) {
    checks.push(
      await footprint({ server, person, other, moderator, outlives: (id) => void outliving.push(id) }),
    );
  }

  const uploads = await server.db.selectFrom('media').select(['id', 'ownerId']).orderBy('id').execute();
  const theirs = uploads.filter(({ ownerId }) => ownerId === person.id).map(({ id }) => id);
  const others = uploads.map(({ id }) => id).filter((id) => !theirs.includes(id));
  expect(theirs).not.toEqual([]);
  expect(await onDisk(server, theirs)).toEqual(theirs);
  expect(await columnsWithTraces(server)).toEqual(
    expect.arrayContaining(
      ['users.phone', 'users.email', 'media.name', 'inbox_items.event', 'search_words.word'].map(
        (column) => `public.${column}`,
      ),
    ),
  );

  await server.pass(2 * MINUTE);
  expect(await exists(person)).toBe(false);
  expect(await columnsWithTraces(server)).toEqual([]);
  expect(await onDisk(server, theirs)).toEqual(outliving.sort());
  expect(await onDisk(server, others)).toEqual(others);
  for (const check of checks) await check?.();
}, 300_000);

test('the scan reaches the task queue and binary columns', async () => {
  const { id } = await server.signIn();
  await server.pool.query(
    `select graphile_worker.add_job('probe', $1, run_at := 'infinity', job_key := 'probe')`,
    [{ to: personal.email }],
  );
  const stored = { userId: id, key: 'probe', requestHash: '', expiresAt: server.clock.iso() };
  await server.db
    .insertInto('idempotencyKeys')
    .values({ ...stored, reply: Buffer.from(personal.street) })
    .execute();
  expect(await columnsWithTraces(server)).toEqual(
    expect.arrayContaining(['graphile_worker._private_jobs.payload', 'public.idempotency_keys.reply']),
  );
  await server.pool.query(`select graphile_worker.remove_job('probe')`);
  await server.db.deleteFrom('users').where('id', '=', id).execute();
});

test('a request can be withdrawn for 14 days, and asking twice does not move its date', async () => {
  const [leaver, stayer] = [await server.signIn(), await server.signIn()];
  const asked = await leaver.call(accountRoutes.requestDeletion);
  expect(asked.deletionRequested).toBe(true);
  expect((Date.parse(asked.erasesAt!) - server.clock.now().getTime()) / DAY).toBeCloseTo(14);
  await stayer.call(accountRoutes.requestDeletion);

  await server.pass(14 * DAY - 10 * MINUTE);
  expect(await leaver.call(accountRoutes.requestDeletion)).toEqual(asked);
  expect(await stayer.call(accountRoutes.withdrawDeletion)).toEqual(stayer.user);

  await server.pass(10 * MINUTE);
  expect([await exists(leaver), await exists(stayer)]).toEqual([false, true]);
  expect((await server.signIn('member', { email: leaver.user.email! })).id).not.toBe(leaver.id);

  await stayer.call(accountRoutes.requestDeletion);
  await server.pass(13 * DAY);
  expect((await stayer.call(accountRoutes.withdrawDeletion)).deletionRequested).toBe(false);
});

test('an erasure that fails part of the way changes nothing, and is tried again', async () => {
  const person = await server.signIn();
  const picture = await uploadImage(person);
  await person.call(accountRoutes.updateMe, { body: { avatarUrl: picture.url } });
  await person.call(accountRoutes.requestDeletion);
  await server.pool.query(`create table obstacle as select '${person.id}'::uuid as id;
    alter table obstacle add foreign key (id) references users`);

  await expect(server.pass(15 * DAY)).rejects.toThrow('obstacle');
  expect((await server.guest.fetch(picture.url)).status).toBe(200);

  await server.pool.query('drop table obstacle');
  await server.pass(MINUTE);
  expect(await exists(person)).toBe(false);
  expect(await onDisk(server, [picture.id])).toEqual([]);
});

test('a sold picture that was also posted stays open to its buyer alone', async () => {
  const [seller, buyer] = [await server.signIn(), await server.signIn()];
  const { url } = await uploadImage(seller);
  await buy(buyer, [
    await publishProduct(seller, await server.signIn('moderator'), { digital: true, fileUrl: url }),
  ]);
  await publishPost(seller, '', [url]);
  await seller.call(accountRoutes.requestDeletion);
  await server.pass(15 * DAY);
  expect([(await buyer.fetch(url)).status, (await server.guest.fetch(url)).status]).toEqual([200, 404]);
});

test("a moderator's decisions and magazines outlive them, and a suspension ends with its subject", async () => {
  const [leaver, colleague] = [await server.signIn('moderator'), await server.signIn('moderator')];
  const offender = await server.signIn();
  await leaver.call(moderationRoutes.suspend, { params: offender, body: { reason: 'تخلف مکرر' } });
  const issue = await leaver.call(magazineRoutes.create, {
    body: { field: 'civil', issueNo: 901, date: '2026-01-01', fileUrl: (await uploadPdf(leaver)).url },
  });
  const suspension = async () =>
    (await colleague.call(moderationRoutes.suspensions)).items.find(({ user }) => user.id === offender.id);

  await leaver.call(accountRoutes.requestDeletion);
  await server.pass(15 * DAY);
  expect(await suspension()).toMatchObject({ decision: { by: null, reason: 'تخلف مکرر' } });
  expect((await server.guest.fetch(issue.readUrl!)).status).toBe(200);

  await offender.call(accountRoutes.requestDeletion);
  await server.pass(15 * DAY);
  expect(await suspension()).toBeUndefined();
});
