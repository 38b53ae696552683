import { fileURLToPath } from 'node:url';
import { readSettings, type Settings } from '../server/src/settings';
import { devDatabaseUrl } from './database';
import type { StandIns } from './standIns';

export function devSettings(standIns: StandIns, port: number): Settings {
  return readSettings({
    DATABASE_URL: devDatabaseUrl(),
    HOST: process.env.HOST,
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`,
    SECRET: 'only-for-development-never-for-production',
    MEDIA_DIR: fileURLToPath(new URL('../.data/media', import.meta.url)),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    ...standIns.environment,
  });
}
