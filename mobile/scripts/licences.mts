// Writes the licences that the About screen shows, from what the release bundles in dist/ really hold.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

interface Library {
  name: string;
  licence: string;
  text: string;
}

const MOBILE = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT = join(MOBILE, 'src/assets/licences.json');

const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');
const folderOf = (name: string): string =>
  dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));

const metaLicence = read(folderOf('react-native'), 'LICENSE');
const mitLicence = (holder: string): string =>
  metaLicence.replace(/^Copyright .*$/m, `Copyright (c) ${holder}`);

function bundledFolders(platform: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(read(MOBILE, `dist/${platform}.js.map`));
  return sources.flatMap(
    (source) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(source.replaceAll('\\', '/'))?.[0] ?? [],
  );
}

function libraryIn(folder: string): Library {
  const { name, license, author }: { name: string; license: string; author?: string | { name: string } } =
    JSON.parse(read(folder, 'package.json'));
  const file = readdirSync(folder).find((each) => /^(licen[cs]e|ofl)\b/i.test(each));
  if (file) return { name, licence: license, text: read(folder, file) };
  if (/^(@react-native\/|metro-)/.test(name)) return { name, licence: license, text: metaLicence };
  if (license !== 'MIT' || !author) throw new Error(`${name} ships no licence text.`);
  const holder = typeof author === 'string' ? author.replace(/ [<(].*/, '') : author.name;
  return { name, licence: license, text: mitLicence(holder) };
}

/** What no source map names: the engine, the fonts, and the inside of the reader's page. */
function embeddedLibraries(): Library[] {
  const pdfjs = folderOf('pdfjs-dist');
  const pdfFont = (file: string): string => read(pdfjs, 'standard_fonts', file).replace(/^\/\/ ?/gm, '');
  return [
    libraryIn(pdfjs),
    libraryIn(folderOf('vazirmatn')),
    { name: 'Hermes', licence: 'MIT', text: metaLicence },
    { name: 'Ionicons', licence: 'MIT', text: mitLicence('Ionic') },
    { name: 'core-js', licence: 'MIT', text: mitLicence('2014-2024 Denis Pushkarev') },
    { name: 'Foxit fonts', licence: 'BSD-3-Clause', text: pdfFont('LICENSE_FOXIT') },
    { name: 'Liberation fonts', licence: 'OFL-1.1', text: pdfFont('LICENSE_LIBERATION') },
  ];
}

const folders = [...new Set(['android', 'ios'].flatMap(bundledFolders))].sort();
const byName = new Map([...folders.map(libraryIn), ...embeddedLibraries()].map((each) => [each.name, each]));

// Most licences share all but their first lines, so each paragraph is stored once.
const paragraphs: string[] = [];
const placeOf = (paragraph: string): number =>
  paragraphs.includes(paragraph) ? paragraphs.indexOf(paragraph) : paragraphs.push(paragraph) - 1;

const libraries = [...byName.values()]
  .sort((a, b) => a.name.replace('@', '').localeCompare(b.name.replace('@', ''), 'en'))
  .map(({ name, licence, text }) => ({
    name,
    licence,
    text: text
      .replace(/^[-=]{3,}\s*$/gm, '')
      .trim()
      .split(/\n\s*\n/)
      .map((paragraph) => placeOf(paragraph.trim().replace(/\s+/g, ' '))),
  }));

const before = existsSync(OUTPUT) ? read(OUTPUT) : '';
const lines = (items: unknown[]): string => items.map((item) => JSON.stringify(item)).join(',\n');
writeFileSync(OUTPUT, `{"libraries":[\n${lines(libraries)}\n],"paragraphs":[\n${lines(paragraphs)}\n]}\n`);

const uncredited = [...byName.keys()].filter((name) => !before.includes(`{"name":${JSON.stringify(name)},`));
if (uncredited.length > 0) {
  console.error(`The About screen lacked the licences of ${uncredited.join(', ')}.`);
  console.error('src/assets/licences.json has them now: commit it, and bundle again.');
  process.exitCode = 1;
}
