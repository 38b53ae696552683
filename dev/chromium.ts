import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { SetupError } from '../server/src/settings';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map((app) => `/Applications/${app}.app/Contents/MacOS/${app}`);

/** The Chromium named by `CHROMIUM`, or the first one on PATH or among a Mac's applications. */
export function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = PROGRAMS.flatMap((program) => folders.map((folder) => join(folder, program)));
  const found = process.env.CHROMIUM || [...candidates, ...MAC_APPS].find(existsSync);
  if (!found || !existsSync(found))
    throw new SetupError('Cannot find Chromium: install it, or set CHROMIUM to its path.');
  return found;
}
