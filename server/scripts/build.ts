import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';

const root = join(import.meta.dirname, '../..');
const outdir = join(root, 'server/dist');

await rm(outdir, { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: root,
  entryPoints: ['server/src/main.ts', 'server/src/admin.ts', 'server/src/modules/media/measureProcess.ts'],
  entryNames: '[name]',
  outdir,
  bundle: true,
  // Our own packages are bundled. Several from npm cannot be, so all of those stay in node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@pargar/')),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  charset: 'utf8',
  sourcemap: true,
  metafile: true,
  logLevel: 'info',
});

const isProduct = (path: string): boolean =>
  path.includes('node_modules/') ||
  (/^(server|packages\/\w+)\/src\//.test(path) && !/\.test\.|\/testing\//.test(path));

const strays = Object.keys(metafile.inputs).filter((path) => !isProduct(path));
if (strays.length > 0) {
  await rm(outdir, { recursive: true });
  throw new Error(`The server must hold no development or test code, but imports ${strays.join(', ')}`);
}
