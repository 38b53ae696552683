import { createHash } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);
const { version }: { version: string } = require('react-native-worklets/package.json');
const cacheFolder = new URL('../node_modules/.cache/worklets/', import.meta.url);

async function transform(source: string, filename: string): Promise<string> {
  const result = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [[require.resolve('react-native-worklets/plugin'), { omitNativeOnlyData: true }]],
  });
  return result?.code ?? source;
}

// Babel takes nine tenths of an uncached build.
async function cachedTransform(source: string, filename: string): Promise<string> {
  const name = createHash('sha256').update([version, filename, source].join('\n')).digest('hex');
  const [file, draft] = [new URL(name, cacheFolder), new URL(`${name}.${process.pid}`, cacheFolder)];
  return readFile(file, 'utf8').catch(async () => {
    const code = await transform(source, filename);
    await mkdir(cacheFolder, { recursive: true });
    await writeFile(draft, code);
    await rename(draft, file);
    return code;
  });
}

/** Without this transform Reanimated's animations silently do nothing. */
export const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /(mobile\/src|react-native-(reanimated|worklets|gesture-handler)|bottom-sheet)\/.*\.[jt]sx?$/,
      code: /['"]worklet['"]|\b(useAnimated\w+|useDerivedValue|with(Timing|Spring)|runOnUI|Gesture\.\w+)\(/,
    },
    handler: async (source, filename) => ({ code: await cachedTransform(source, filename), map: null }),
  },
});
