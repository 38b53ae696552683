import { lazy } from '../lazy';
import { PROVINCES, allPlaces } from '../places';
import { allSkills } from '../skills';
import { joinWords, splitWords, wordSet, type Word } from './words';

/** One spelling of a known skill or place. */
export interface Name {
  key: string;
  /** The keys that a search for this name accepts, its own included. */
  accepts: string[];
  /** Written as one word somewhere, so a shorter name inside it is an accident: «جاوا اسکریپت» holds no Java. */
  solid: boolean;
  /** A phrase of ordinary words, which also mean it when they stand apart: «کنترل و تضمین کیفیت». */
  descriptive: boolean;
}

export interface Mention {
  name: Name;
  /** Indexes of its first and last word. */
  first: number;
  last: number;
}

/** County names that nearly always mean something else in a text. A search for one still finds its seat. */
const EVERYDAY_ALIASES =
  wordSet(`کوثر دیر دشتی درمیان سلسله خاتم سیمرغ رستم گلشن هامون نیمروز کارون کرخه دنا ترکمن گنبد
  پاسارگاد صدرا سرچشمه بهارستان تفتان خدابنده`);
/** Towns whose names engineers use as plain words, so they are also matched as such. */
const EVERYDAY_TOWNS = wordSet(
  'مقاومت کشاورز اندیشه اهرم تراز دامنه سرباز جنگل بلوک کوره بافت صحنه ابریشم زرگر نور مهر بهار سرو',
);
/** Phrases that hold a name without meaning it. */
const LOOK_ALIKES = ['fluent English', 'fluent in', 'قابل رویت', 'سیف الله'];
const PREPOSITIONS = wordSet('از با بر به تا در و');
const HARD_GAP = ',';

const keyWithGaps = (words: Word[]): string =>
  words.map(({ text, adjoins }, index) => (adjoins || index === 0 ? text : HARD_GAP + text)).join('');

const tables = lazy(() => {
  // Each start of a key maps to null, so that a scan knows when to stop.
  const names = new Map<string, Name | null>();

  function add(spelling: string): Name {
    const words = splitWords(spelling);
    const key = joinWords(words);
    const name = names.get(key) ?? { key, accepts: [key], solid: false, descriptive: true };
    name.solid ||= !spelling.includes(' ');
    name.descriptive &&= !name.solid && words.every(({ text }) => text.length > 2 || text === 'و');
    for (const spelled of new Set([key, keyWithGaps(words)])) {
      for (let end = spelled.length - 1; end > 0 && !names.has(spelled.slice(0, end)); end--) {
        names.set(spelled.slice(0, end), null);
      }
      names.set(spelled, name);
    }
    return name;
  }

  function link(spellings: string[]): Name[] {
    const group = spellings.map(add);
    const keys = group.map(({ key }) => key).filter((key) => !EVERYDAY_ALIASES.has(key));
    for (const name of group) name.accepts = [...new Set([...name.accepts, ...keys])];
    return group;
  }

  const provinces: string[] = PROVINCES.map(({ name }) => name);
  provinces.forEach(add);
  for (const { name, aliases } of allPlaces())
    link([name, ...aliases.filter((alias) => !provinces.includes(alias))]);
  for (const town of EVERYDAY_TOWNS) add(town).descriptive = true;
  for (const phrase of LOOK_ALIKES) add(phrase).solid = true;
  const skills = allSkills().flatMap(({ name, aliases }) => link([name, ...aliases]));
  // «اتوکدکار» and «اندرویدی» name their skill too.
  const derived = skills
    .filter(({ key, solid }) => solid && /^[ا-ی]{4,}$/.test(key))
    .flatMap(({ key }) => ['کار', 'ی'].map((ending) => [key + ending, key] as const));
  return { names, skills, skillOf: new Map(derived) };
});

export function nameByKey(key: string): Name | undefined {
  return tables().names.get(key) ?? undefined;
}

/** The skills that someone may be in the middle of typing. */
export function skillsStartingWith(start: string): Name[] {
  return tables().skills.filter(({ key, descriptive }) => !descriptive && key.startsWith(start));
}

/** Known names among the words, however they are spaced, the longest first at each word. */
export function findMentions(words: readonly Word[], source: string): Mention[] {
  const { names, skillOf } = tables();
  const mentions: Mention[] = [];
  let hiddenThrough = -1;

  words.forEach((opening, first) => {
    let key = skillOf.get(opening.text) ?? opening.text;
    let name = names.get(key);
    // Folding makes «رؤیت» look like Revit's Persian name.
    if (name === undefined || PREPOSITIONS.has(key) || source.startsWith('رؤ', opening.start)) return;

    const found: Mention[] = [];
    for (let last = first; name !== undefined; last++) {
      if (name) found.unshift({ name, first, last });
      const next = words[last + 1];
      if (!next) break;
      key += next.adjoins ? next.text : HARD_GAP + next.text;
      name = names.get(key);
    }
    for (const mention of found) {
      if (mention.last <= hiddenThrough) break;
      mentions.push(mention);
      if (mention.name.solid) hiddenThrough = mention.last;
    }
  });
  return mentions;
}
