// Does as much of a release build as needs no SDK: autolinking, codegen, Metro and the Hermes compiler.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

type Platform = 'android' | 'ios';

const MAX_SCRIPT_BYTES = 5_000_000;
const MOBILE = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT = join(MOBILE, 'dist');
const TOOLING =
  /^(dev|test|bench)\/|^(?!node_modules).*(\/testing\/|\.test\.)|node_modules\/react-(dom|native-web)\//;
const HERMES_BUILDS: Record<string, string> = { darwin: 'osx-bin', win32: 'win64-bin' };

const { resolve } = createRequire(import.meta.url);
const inPackage = (name: string, path: string): string =>
  join(dirname(resolve(`${name}/package.json`)), path);
const hermesc = inPackage(
  'hermes-compiler',
  `hermesc/${HERMES_BUILDS[process.platform] ?? 'linux64-bin'}/hermesc`,
);

const run = (program: string, args: string[]): string =>
  execFileSync(program, args, { cwd: MOBILE, encoding: 'utf8', maxBuffer: Infinity });
const reactNative = (...args: string[]): string =>
  run(process.execPath, [inPackage('react-native', 'cli.js'), ...args]);
const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`;

function linkedLibraries(): Record<Platform, number> {
  const config: { dependencies: Record<string, { platforms: Record<Platform, unknown> }> } = JSON.parse(
    reactNative('config'),
  );
  const count = (platform: Platform): number =>
    Object.values(config.dependencies).filter(({ platforms }) => platforms[platform]).length;
  return { android: count('android'), ios: count('ios') };
}

function refuseTooling(sourceMap: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const paths = sources.map((source) => relative(join(MOBILE, '..'), source).replaceAll('\\', '/'));
  if (!paths.includes('mobile/App.tsx')) throw new Error(`${sourceMap} does not list the app's own files.`);
  const tooling = paths.filter((path) => TOOLING.test(path));
  if (tooling.length > 0) throw new Error(`A release must not hold:\n${tooling.join('\n')}`);
}

/** Metro writes one module a line. */
function measure(script: string): { app: number; reader: number } {
  const lines = readFileSync(script, 'utf8').split('\n');
  const reader = Buffer.byteLength(lines.find((line) => line.includes('<!doctype html>')) ?? '');
  return { app: statSync(script).size - reader, reader };
}

function build(platform: Platform): Record<string, string> {
  const script = join(OUTPUT, `${platform}.js`);
  const bytecode = join(OUTPUT, `${platform}.hbc`);
  reactNative('codegen', '--platform', platform, '--source', 'app', '--outputPath', join(OUTPUT, 'codegen'));
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${join(OUTPUT, platform)}`,
  );
  refuseTooling(`${script}.map`);
  const { app, reader } = measure(script);
  if (app >= MAX_SCRIPT_BYTES) {
    throw new Error(
      `The ${platform} bundle is ${megabytes(app)}, and the limit is ${megabytes(MAX_SCRIPT_BYTES)}.`,
    );
  }
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);
  return {
    JavaScript: megabytes(app),
    "reader's page": megabytes(reader),
    bytecode: megabytes(statSync(bytecode).size),
  };
}

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT);
const linked = linkedLibraries();
console.table({
  android: { 'linked libraries': linked.android, ...build('android') },
  ios: { 'linked libraries': linked.ios, ...build('ios') },
});
