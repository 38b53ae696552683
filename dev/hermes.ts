import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const ROOT = join(import.meta.dirname, '..');
const FOLDERS: Record<string, string> = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
  'win32 x64': 'win64-bin',
};
const folder = FOLDERS[`${process.platform} ${process.arch}`];

/** npm has no build of the VM for Linux on Arm. */
export const hasHermes = folder !== undefined;

/** The files under packages/ whose names end this way, as paths that `runInHermes` can import. */
export async function packageFiles(ending: string): Promise<string[]> {
  const files = await readdir(join(ROOT, 'packages'), { recursive: true });
  return files
    .map((file) => `./packages/${file.replaceAll(sep, '/')}`)
    .filter((file) => file.endsWith(ending) && !file.includes('node_modules'))
    .sort();
}

/** Bundles a script, compiles it with React Native's Babel preset, runs it in Hermes and gives what it prints. */
export async function runInHermes(script: string): Promise<string> {
  if (!folder) throw new Error(`hermes-engine-cli has no VM for ${process.platform} on ${process.arch}.`);
  const { outputFiles } = await build({
    stdin: { contents: script, resolveDir: ROOT, loader: 'ts' },
    bundle: true,
    write: false,
  });
  const compiled = await transformAsync(outputFiles.map(({ text }) => text).join(''), {
    filename: 'bundle.js',
    cwd: ROOT,
    configFile: false,
    compact: true,
    presets: [
      [
        'module:@react-native/babel-preset',
        { dev: false, enableBabelRuntime: false, unstable_transformProfile: 'default' },
      ],
    ],
  });
  const directory = await mkdtemp(join(tmpdir(), 'pargar-hermes-'));
  try {
    const file = join(directory, 'bundle.js');
    await writeFile(file, compiled?.code ?? '');
    const vm = join(ROOT, 'node_modules/hermes-engine-cli', folder, 'hermes');
    const { stdout } = await promisify(execFile)(vm, ['-O', '-w', file], {
      maxBuffer: 2 ** 26,
      timeout: 300_000,
    });
    return stdout;
  } finally {
    await rm(directory, { recursive: true });
  }
}
