import {
  accountRoutes,
  defineRoute,
  defineTransitions,
  idParams,
  line,
  pageOf,
  pageQuery,
  rials,
} from '@pargar/contract';
import { type Kysely, sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { DAY, HOUR, MINUTE } from '../../server/src/clock';
import type { Context } from '../../server/src/context';
import { changeStatus } from '../../server/src/db/changeStatus';
import { ApiError } from '../../server/src/http/errors';
import { keysetPage } from '../../server/src/http/paging';
import { serve } from '../../server/src/http/serve';
import { defineTask, enqueue } from '../../server/src/tasks/task';
import { createClient } from '../../dev/apiClient';
import { serverForFile } from './support/serverForFile';
import { startTestServer } from './support/testServer';

// A small area of its own, built from the same mechanisms as the real ones.
const note = z.object({ id: z.string(), title: z.string(), price: z.number(), status: z.string() });
const routes = {
  list: defineRoute({
    method: 'GET',
    path: '/notes',
    access: 'guest',
    query: pageQuery,
    reply: pageOf(note),
  }),
  add: defineRoute({
    method: 'POST',
    path: '/notes',
    access: 'member',
    body: z.object({ title: line(40), price: rials.default(0) }),
    reply: note,
  }),
  close: defineRoute({ method: 'POST', path: '/notes/:id/close', access: 'member', params: idParams }),
};
const transitions = defineTransitions({ open: ['closed'], closed: [] });
const notesOf = ({ db }: Context) => db as Kysely<never> as Kysely<{ notes: Record<string, unknown> }>;

const ran: string[] = [];
const remind = defineTask({
  name: 'remind',
  payload: z.object({ title: z.string() }),
  run: async (_ctx, { title }) => void ran.push(title),
});
const circular = defineTask({ ...remind, name: 'circular', bulk: true });
const daily = defineTask({ name: 'daily', every: 'day', run: async () => void ran.push('daily') });
let beforeCommit = async (_ctx: Context) => {};

const server = await serverForFile({
  env: { LOG_LEVEL: 'silent' },
  extraModules: [
    {
      tasks: [remind, circular, daily],
      routes: [
        serve(routes.list, (ctx, { query }) =>
          keysetPage(notesOf(ctx).selectFrom('notes').selectAll().$castTo<z.infer<typeof note>>(), query, [
            'createdAt',
            'id',
          ]),
        ),
        serve(
          routes.add,
          async (ctx, { body }) => {
            const row = await notesOf(ctx).insertInto('notes').values(body).returningAll().executeTakeFirst();
            await enqueue(ctx, remind, { title: body.title }, { runAt: ctx.clock.iso(30 * MINUTE) });
            await beforeCommit(ctx);
            return row as z.infer<typeof note>;
          },
          { rateLimit: { name: 'notes', max: 3, perMs: HOUR } },
        ),
        serve(routes.close, async (ctx, { params }) => {
          await changeStatus(
            notesOf(ctx).updateTable('notes').where('id', '=', params.id),
            transitions,
            'closed',
          );
        }),
      ],
    },
  ],
});
await server.pool.query(`
  create table notes (
    id uuid primary key default gen_random_uuid(), title text not null, price bigint not null default 0,
    status text not null default 'open', created_at timestamptz not null default now()
  )`);
const peer = await server.startPeer();

const countOf = async (title: string) =>
  (await server.pool.query('select from notes where title = $1', [title])).rowCount;
const failOnce = (fail: (ctx: Context) => Promise<unknown>) => {
  beforeCommit = async (ctx) => {
    beforeCommit = async () => {};
    await fail(ctx);
  };
};

describe('a write', () => {
  test('is cleaned, stores large amounts exactly, and replies with the declared fields only', async () => {
    const member = await server.signIn();
    const added = await member.call(routes.add, {
      body: { title: ' جزوهٔ  استاتیک ', price: 9_999_999_999_999 },
    });
    expect(added).toEqual({ id: added.id, title: 'جزوهٔ استاتیک', price: 9_999_999_999_999, status: 'open' });
  });

  test('happens once when its retries reach two servers at the same time', async () => {
    const member = await server.signIn();
    const clients = [member, createClient(peer.url, member.token)];
    const input = { body: { title: 'once' }, headers: { 'idempotency-key': 'k1' } };
    const replies = await Promise.all(
      Array.from({ length: 8 }, (_, i) => clients[i % 2]!.call(routes.add, input)),
    );
    expect(new Set(replies.map((reply) => reply.id)).size).toBe(1);
    expect(await countOf('once')).toBe(1);

    expect(await member.refusal(routes.add, { ...input, body: { title: 'other' } })).toMatchObject({
      code: 'idempotency_key_reused',
    });
    const other = await server.signIn();
    expect((await other.call(routes.add, input)).id).not.toBe(replies[0]!.id);
  });

  test.each([
    ['conflict', () => Promise.reject(new ApiError('conflict', 'No'))],
    ['unavailable', ({ db }: Context) => sql`select pg_terminate_backend(pg_backend_pid())`.execute(db)],
    ['internal', () => Promise.reject(new Error('a secret'))],
  ])('that ends in %s leaves nothing behind, and can be retried with its key', async (code, fail) => {
    const member = await server.signIn();
    const input = { body: { title: code }, headers: { 'idempotency-key': 'k2' } };
    failOnce(fail);
    const refusal = await member.refusal(routes.add, input);
    expect(refusal.code).toBe(code);
    expect(refusal.message).not.toContain('secret');
    expect(await countOf(code)).toBe(0);

    await member.call(routes.add, input);
    expect(await countOf(code)).toBe(1);
    await server.pass(HOUR);
    expect(ran.filter((title) => title === code)).toHaveLength(1);
  });

  test('is limited across servers until the window ends', async () => {
    const member = await server.signIn();
    const clients = [member, createClient(peer.url, member.token)];
    const input = { body: { title: 'limited' } };
    const replies = await Promise.all(
      Array.from({ length: 6 }, (_, i) => clients[i % 2]!.send(routes.add, input)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429, 429, 429]);
    expect(Number(replies.find(({ ok }) => !ok)!.headers.get('retry-after'))).toBeGreaterThan(0);
    server.clock.advance(HOUR);
    await member.call(routes.add, input);
  });

  test('changes a status for only one of several callers', async () => {
    const member = await server.signIn();
    const { id } = await member.call(routes.add, { body: { title: 'to close' } });
    const replies = await Promise.all([1, 2, 3].map(() => member.send(routes.close, { params: { id } })));
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 409, 409]);
  });
});

test('deferred and scheduled work runs when it is due', async () => {
  await (await server.signIn()).call(routes.add, { body: { title: 'later' } });
  await server.pass(20 * MINUTE);
  expect(ran).not.toContain('later');
  await server.pass(10 * MINUTE);
  expect(ran).toContain('later');
  expect(ran).not.toContain('daily');

  await server.pass(DAY);
  expect(ran).toContain('daily');
  expect(await server.db.selectFrom('rateLimits').selectAll().execute()).toEqual([]);
});

test('bulk work lets every other task go first', async () => {
  await enqueue(server.ctx, circular, { title: 'circular' });
  await enqueue(server.ctx, remind, { title: 'urgent' });
  await server.runDueTasks();
  expect(ran.slice(-2)).toEqual(['urgent', 'circular']);
});

describe('a list', async () => {
  // Many rows share an instant, and the rest differ by microseconds.
  await server.pool.query(`
    insert into notes (title, created_at)
    select 'paged', '2020-01-01'::timestamptz + (n / 3) * interval '1 microsecond' from generate_series(1, 50) n`);

  test('gives every row once', async () => {
    const ids = [];
    let cursor;
    do {
      const page = await server.guest.call(routes.list, { query: { cursor, limit: 7 } });
      ids.push(...page.items.filter(({ title }) => title === 'paged').map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    expect(ids).toHaveLength(50);
    expect(new Set(ids).size).toBe(50);
  });

  test.each(['x', '!!', btoa('a\u001fb'), btoa('\0\u001f\0')])('refuses the cursor %j', async (cursor) => {
    expect(await server.guest.refusal(routes.list, { query: { cursor } })).toMatchObject({
      status: 400,
      code: 'invalid_cursor',
    });
  });

  test('is compressed, and answers 304 while unchanged', async () => {
    const first = await server.guest.send(routes.list);
    expect(first.headers.get('content-encoding')).toBe('gzip');
    const again = await server.guest.send(routes.list, {
      headers: { 'if-none-match': first.headers.get('etag')! },
    });
    expect(again.status).toBe(304);
  });
});

describe('bad input', async () => {
  const member = await server.signIn();
  const post = (body: string, type = 'application/json') =>
    member.fetch('/notes', { method: 'POST', body, headers: { 'content-type': type } });

  test('names each field and its reason', async () => {
    expect((await member.refusal(routes.add, { body: { price: 0.5 } })).fields).toEqual({
      title: 'required',
      price: 'not_whole',
    });
    expect((await member.refusal(routes.close, { params: { id: '7' } })).fields).toEqual({ id: 'invalid' });
  });

  test.each([
    ['invalid_input', () => post('{"title":')],
    ['invalid_input', () => post('[]')],
    ['invalid_input', () => post('{"__proto__":{"title":"a"}}')],
    ['invalid_input', () => post('<a/>', 'text/xml')],
    ['too_large', () => post(JSON.stringify({ title: 'a'.repeat(300_000) }))],
    ['invalid_input', () => member.fetch('/notes/%zz/close', { method: 'POST' })],
    ['not_found', () => member.fetch('/nothing')],
  ])('gets %s (case %#)', async (code, request) => {
    expect(await (await request()).json()).toMatchObject({ code, message: expect.any(String) });
  });
});

test('an empty value in a query, and an empty JSON body, count as left out', async () => {
  const member = await server.signIn();
  for (const path of ['/materials?cursor=&limit=', '/jobs?city=&categoryId=', '/search?q=beam&section='])
    expect([path, (await member.fetch(path)).status]).toEqual([path, 200]);
  const headers = { 'content-type': 'application/json' };
  expect((await member.refusal(routes.add, { headers })).fields).toMatchObject({ title: 'required' });
  expect((await member.send(accountRoutes.signOut, { headers })).status).toBe(204);
});

test('the OpenAPI document describes each route from its schemas', async () => {
  const document = await (await server.guest.fetch('/openapi.json')).json();
  const { get, post } = document.paths['/notes'];
  expect(get.parameters.map(({ name }: { name: string }) => name)).toEqual(['cursor', 'limit']);
  expect(post.security).toEqual([{ bearer: [] }]);
  expect(post.requestBody.content['application/json'].schema.required).toEqual(['title']);
  expect(post.responses.default.content['application/json'].schema.$ref).toBe('#/components/schemas/Error');
  expect(document.components.schemas.Error.required).toEqual(['code', 'message']);
  expect(document.paths).toHaveProperty([accountRoutes.verifyCode.path]);
});

test('a route without an access rule stops the start', async () => {
  const extraModules = [{ routes: [], setUp: (app) => void app.get('/open', async () => 'anyone') }];
  await expect(startTestServer({ extraModules })).rejects.toThrow('GET /open has no access rule');
});
