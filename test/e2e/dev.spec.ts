import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { createThrowawayDatabase, nameOf } from '../../dev/database';
import { testLogins } from '../../dev/logins';
import { tryPort } from '../../dev/ports';
import { MEDIA_ROOT } from '../../dev/settings';
import { button, field, tap, text } from './support';

const STARTING = { timeout: 400_000 };

function runDev(env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, NODE_OPTIONS: '', FORCE_COLOR: '0', ...env },
  });
  const run = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (part) => (run.output += part));
  return run;
}

// Below the range that the system hands out, where another test's connection could take one meanwhile.
function firstOfThreeFreePorts(port = 20_000): Promise<number> {
  return Promise.all([port, port + 1, port + 2].map(tryPort)).then(
    () => port,
    () => firstOfThreeFreePorts(port + 3),
  );
}

test('the dev command serves the app with no warning, names what is in its way, and stops whole', async ({
  page,
}) => {
  const database = await createThrowawayDatabase();
  const port = await firstOfThreeFreePorts();
  const metroPort = port + 2;
  const env = { DATABASE_URL: database.url, PORT: String(port), RCT_METRO_PORT: String(metroPort) };

  const unreachable = runDev({ ...env, DATABASE_URL: `postgres://127.0.0.1:${metroPort}/pargar_dev` });
  expect(await unreachable.exitCode).toBe(1);
  expect(unreachable.output).toMatch(/^Cannot use PostgreSQL .* set DATABASE_URL=.*\n$/);

  const dev = runDev(env);
  try {
    await expect.poll(() => dev.output.includes('Test logins') || dev.child.exitCode, STARTING).toBeTruthy();
    expect(dev.output).toContain('Pargar is running');
    const second = runDev(env);
    expect(await second.exitCode).toBe(1);
    expect(second.output).toMatch(/^Cannot listen .* set PORT .*\n$/);

    const warnings: string[] = [];
    page.on('pageerror', (error) => warnings.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) warnings.push(message.text());
    });
    await page.goto(/App in a browser +(\S+)/.exec(dev.output)![1]!, STARTING);
    await button(page, 'بعداً').click(STARTING);
    await tap(page, 'حساب من');
    await tap(page, 'ورود یا ثبت‌نام');
    await tap(page, 'ورود با ایمیل');
    await field(page, 'ایمیل').fill(testLogins.moderator.email);
    await tap(page, 'دریافت کد ورود');
    const printedCode = () => /e-mail to moderator.*?(\d{6})/.exec(dev.output)?.[1];
    await expect.poll(printedCode).toBeDefined();
    await field(page, 'کد ورود').fill(printedCode()!);
    await expect(text(page, 'میز ناظر')).toBeVisible();
    // Redux also warns when a busy machine slows its own checks.
    expect(warnings.filter((warning) => !/Middleware took \d+ms/.test(warning))).toEqual([]);
    await expect(async () => {
      expect(await (await fetch(`http://127.0.0.1:${metroPort}/status`)).text()).toContain('running');
    }).toPass(STARTING);
  } finally {
    dev.child.kill('SIGINT');
    await dev.exitCode;
    await database.drop();
    await rm(join(MEDIA_ROOT, nameOf(database.url)), { recursive: true, force: true });
  }
  expect(await dev.exitCode).toBe(0);
  await Promise.all([port, port + 1, metroPort].map(tryPort));
});
