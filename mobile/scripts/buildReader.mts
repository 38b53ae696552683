import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';

const READER = fileURLToPath(new URL('../reader', import.meta.url));
const OUTPUT = join(READER, 'generated/page.json');
const PDFJS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

// Whatever a document holds, the page can reach no host.
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; worker-src blob:; " +
  "style-src 'unsafe-inline'; img-src data: blob:; font-src data:";

// Apart from the bundle and in old syntax, since it must run where the bundle cannot be parsed.
const START_GUARD = `window.onerror = function () {
  window.ReactNativeWebView.postMessage('{"type":"failed","reason":"outdated"}');
  return true;
};`;

const bundle = (entry: string, define: Record<string, string> = {}): string =>
  buildSync({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['chrome87', 'safari16.4'],
    loader: { '.svg': 'empty', '.gif': 'empty' },
    logLevel: 'error',
    define,
  })
    .outputFiles.map((file) => file.text)
    .join('');

function standardFonts(): Record<string, string> {
  const folder = join(PDFJS, 'standard_fonts');
  const names = readdirSync(folder).filter((name) => /\.(pfb|ttf)$/.test(name));
  return Object.fromEntries(names.map((name) => [name, readFileSync(join(folder, name), 'base64')]));
}

/** Builds the reader into one self-contained page. Every bundler's configuration calls this as it loads. */
export function buildReader(): void {
  const script = bundle(join(READER, 'main.ts'), {
    WORKER_SOURCE: JSON.stringify(bundle(join(PDFJS, 'legacy/build/pdf.worker.min.mjs'))),
    STANDARD_FONTS: JSON.stringify(standardFonts()),
  });
  // In a right-to-left page, a canvas garbles Persian text.
  const html = `<!doctype html><html lang="fa" dir="ltr"><head>
<meta charset="utf-8"><title>PDF</title>
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<style>${bundle(join(READER, 'page.css'))}</style></head><body>
<script>${START_GUARD}</script><script>${script}</script></body></html>`;

  const content = JSON.stringify({ html });
  if (existsSync(OUTPUT) && readFileSync(OUTPUT, 'utf8') === content) return;
  // Metro and Vite may start together, and neither should read half a file.
  const draft = `${OUTPUT}.${process.pid}`;
  mkdirSync(dirname(OUTPUT), { recursive: true });
  writeFileSync(draft, content);
  renameSync(draft, OUTPUT);
}
