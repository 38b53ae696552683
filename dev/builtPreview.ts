import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';
import { apiProxy, previewConfig } from './previewConfig';

const outDir = fileURLToPath(new URL('preview/dist', import.meta.url));

export interface ServedPreview {
  url: string;
  stop(): Promise<void>;
}

/** The production build of the preview, which browser tests and benchmarks open. */
export async function buildPreview(): Promise<void> {
  await build(previewConfig('production'));
}

export async function servePreview(apiUrl: string): Promise<ServedPreview> {
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0, proxy: apiProxy(apiUrl) },
  });
  return { url: server.resolvedUrls?.local[0] ?? '', stop: () => server.close() };
}
