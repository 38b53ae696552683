import { execFile, spawnSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { productRoutes, searchRoutes } from '@pargar/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../../dev/apiClient';
import { createThrowawayDatabase } from '../../../dev/database';
import { signedMediaUrl } from '../../../server/src/modules/media/service';
import { type Footprint, personal } from '../support/erasure';
import { servedRoutes } from '../support/scenes';
import { placeOrder, publishProduct } from '../support/store';
import { deploymentForFile } from './deployment';

// What people do before an erasure covers every area, so it fills the database here too.
const footprints = Object.values(
  import.meta.glob<Footprint>('../erasure/*.ts', { eager: true, import: 'footprint' }),
);
const manual = await readFile(new URL('../../../docs/server.md', import.meta.url), 'utf8');
const { server, start } = await deploymentForFile();

function runFromManual(heading: string, cwd: string, settings: { DATABASE_URL: string; MEDIA_DIR: string }) {
  const [, commands] = new RegExp(`# ${heading}\n[^#]*?\`\`\`sh\n(.*?)\`\`\``, 's').exec(manual)!;
  return promisify(execFile)('sh', ['-euc', commands!], { cwd, env: { ...process.env, ...settings } });
}

test('a backup that is taken and restored with the manual’s own commands gives the same app', async ({
  skip,
}) => {
  skip(spawnSync('pg_dump', ['--version']).status !== 0, "PostgreSQL's client tools are not installed");
  const person = await server.signIn('member', { phone: '+989127654321', displayName: personal.name });
  const [other, moderator] = [await server.signIn(), await server.signIn('moderator')];
  for (const footprint of footprints) await footprint({ server, person, other, moderator, outlives() {} });
  const product = await publishProduct(other, moderator);
  const files = await server.db.selectFrom('media').select(['id', 'kind']).execute();

  /** Every list as each of the three sees it, a search, and every file. */
  async function appAt(url: string) {
    const seen: Record<string, string> = {};
    const lists = servedRoutes.filter(({ method, params, reply }) => method === 'GET' && !params && reply);
    for (const [who, { token }] of Object.entries({ person, other, moderator })) {
      for (const route of lists) {
        const query = route === searchRoutes.search ? { q: personal.words } : {};
        const text = await (await createClient(url, token).send(route, { query })).text();
        seen[`${route.path} as ${who}`] = text.replace(/\?sig=[^"]+/g, '');
      }
    }
    for (const { id, kind } of files) {
      for (const use of kind === 'image' ? (['view', 'thumb'] as const) : (['view'] as const)) {
        const response = await fetch(url + signedMediaUrl(server.ctx, id, use));
        expect(response.status).toBe(200);
        seen[`${id} ${use}`] = hash('sha256', Buffer.from(await response.arrayBuffer()));
      }
    }
    return seen;
  }
  const before = await appAt(server.url);
  expect(before['/search as other']).toContain(personal.words);

  const [folder, empty] = [await mkdtemp(join(tmpdir(), 'pargar-backup-')), await createThrowawayDatabase()];
  onTestFinished(async () => void (await Promise.all([rm(folder, { recursive: true }), empty.drop()])));
  const elsewhere = { DATABASE_URL: empty.url, MEDIA_DIR: join(folder, 'new', 'media') };
  await runFromManual('Backup', folder, server.environment);
  const lostOrder = await placeOrder(moderator, product);
  await runFromManual('Restore', folder, elsewhere);

  const restored = await start(elsewhere);
  onTestFinished(restored.kill);
  expect(await appAt(restored.url)).toEqual(before);

  // Sequences and the search's triggers came along, and no number that someone has seen is given again.
  const added = await publishProduct(restored.as(other), restored.as(moderator), { title: 'تئودولیت' });
  const { items } = await restored.as().call(productRoutes.list, { query: { q: 'تئودولیت' } });
  expect(items).toMatchObject([{ id: added.id }]);
  expect((await placeOrder(restored.as(moderator), added)).number).toBeGreaterThan(lostOrder.number);
  expect(restored.takeErrors()).toEqual([]);
}, 300_000);
