import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Contact, Role } from '@pargar/contract';
import { createThrowawayDatabase } from '../../../dev/database';
import type { Gateways } from '../../../server/src/gateways';
import type { Module } from '../../../server/src/module';
import { modules as productModules } from '../../../server/src/modules';
import { setRole, signIn, updateProfile } from '../../../server/src/modules/accounts/service';
import { type RunningServer, startServer } from '../../../server/src/server';
import { type Environment, readSettings } from '../../../server/src/settings';
import { createMovableClock } from '../../fakes/clock';
import { createFakeMail, createFakeSms, fakePayment } from '../../fakes/gateways';
import { createClient } from '../../../dev/apiClient';
import { createDueTaskRunner } from './dueTasks';

export interface TestServerOptions {
  env?: Environment;
  gateways?: Partial<Gateways>;
  extraModules?: Module[];
  /** Run queued tasks as they come. Without it they wait for `runDueTasks`. */
  worker?: boolean;
}

export const newEmail = () => `${randomUUID()}@example.com`;

/** The real server on a free port and a database of its own, with fake gateways and a movable clock. */
export async function startTestServer({
  env,
  gateways,
  extraModules = [],
  worker = false,
}: TestServerOptions = {}) {
  const database = await createThrowawayDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'pargar-media-'));
  const environment = {
    DATABASE_URL: database.url,
    PORT: '0',
    PUBLIC_URL: 'https://pargar.example',
    SECRET: randomUUID(),
    MEDIA_DIR: mediaDir,
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'no-reply@pargar.example',
    LOG_LEVEL: 'error',
    ...env,
  };
  const [clock, mail, sms] = [createMovableClock(), createFakeMail(), createFakeSms()];
  const modules = [...productModules, ...extraModules];
  const running: RunningServer[] = [];

  async function start() {
    const settings = readSettings(environment);
    const started = await startServer({
      settings,
      gateways: { mail, sms, payment: fakePayment, ...gateways },
      clock,
      modules,
      worker,
    });
    running.push(started);
    return started;
  }

  async function stop() {
    await Promise.all(running.map((each) => each.stop()));
    await Promise.all([database.drop(), rm(mediaDir, { recursive: true, force: true })]);
  }

  const server = await start().catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  const { url, ctx } = server;
  const runDueTasks = createDueTaskRunner(
    server,
    modules.flatMap((module) => module.tasks ?? []),
  );

  /** A signed-in person: a new one, unless the contact belongs to someone already. */
  async function signInAs(
    role: Role = 'member',
    { displayName = 'کاربر آزمایشی', ...contact }: Contact & { displayName?: string } = {},
  ) {
    const { token, user } = await signIn(
      ctx,
      contact.phone || contact.email ? contact : { email: newEmail() },
    );
    if (role !== user.role) await setRole(ctx, user.id, role);
    return {
      ...createClient(url, token),
      token,
      id: user.id,
      user: await updateProfile(ctx, user.id, { displayName }),
    };
  }

  return {
    ...server,
    db: ctx.db,
    environment,
    clock,
    mail,
    sms,
    guest: createClient(url),
    signIn: signInAs,
    signInMany: (count: number, role?: Role) =>
      Promise.all(Array.from({ length: count }, () => signInAs(role))),
    runDueTasks,
    /** Moves the clock on, and runs the tasks that this makes due. */
    async pass(ms: number) {
      clock.advance(ms);
      await runDueTasks();
    },
    /** One more server on the same database, media folder, gateways and clock. */
    startPeer: start,
    stop,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type Person = Awaited<ReturnType<TestServer['signIn']>>;
