import { fileURLToPath } from 'node:url';
import { readSettings, type Settings } from '../server/src/settings';
import { devDatabaseUrl } from './database';
import type { StandIns } from './standIns';

/** Holds a folder of files for each development database. */
export const MEDIA_ROOT = fileURLToPath(new URL('../.data/media', import.meta.url));

export function devSettings(standIns: StandIns, port: number, mediaDir = MEDIA_ROOT): Settings {
  return readSettings({
    DATABASE_URL: devDatabaseUrl(),
    HOST: process.env.HOST,
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`,
    SECRET: 'only-for-development-never-for-production',
    MEDIA_DIR: mediaDir,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...standIns.environment,
  });
}
