import { wordSet } from './words';

// Every word here is folded: «مسئول» is spelled مسیول.

const SPELLINGS = [
  ['مسیول', 'مسوول', 'مسول'],
  ['مسیله', 'مساله'],
  ['هییت', 'هیات'],
  ['تکنسین', 'تکنیسین', 'تکنیسن'],
  ['متالورژ', 'متالوژ'],
  ['اتومبیل', 'اتوموبیل'],
  ['اتاق', 'اطاق'],
  ['باتری', 'باطری'],
  ['بلیت', 'بلیط'],
  ['زغال', 'ذغال'],
  ['دکتری', 'دکترا'],
  ['پنوماتیک', 'نیوماتیک', 'پنیوماتیک'],
  ['فونداسیون', 'فنداسیون'],
  ['اپراتور', 'اوپراتور'],
  ['لجستیک', 'لوجستیک'],
  ['انژکتور', 'اینژکتور'],
  ['هیدرولیک', 'ییدرولیک'],
  ['سوال', 'سیوال'],
  ['تیاتر', 'تاتر'],
  ['ایدهال', 'ایدیال'],
  ['بتن', 'بتون'],
  ['الومینیوم', 'الومینیم', 'المینیوم'],
  ['کمپرسور', 'کمپروسور'],
  ['دیتیل', 'دتایل', 'دیتایل'],
  ['جستجو', 'جستوجو'],
  ['گفتگو', 'گفتوگو'],
  ['شستشو', 'شستوشو'],
  ['هوافضا', 'هواوفضا'],
];

const IRREGULAR_PLURALS = [
  ['معادله', 'معادلات'],
  ['کتاب', 'کتب'],
  ['درس', 'دروس'],
  ['شغل', 'مشاغل'],
  ['منبع', 'منابع'],
  ['مبحث', 'مباحث'],
  ['قانون', 'قوانین'],
  ['مسیله', 'مسایل'],
  ['استاد', 'اساتید'],
  ['معدن', 'معادن'],
  ['مخزن', 'مخازن'],
  ['نکته', 'نکات'],
  ['مدرک', 'مدارک'],
  ['مدرسه', 'مدارس'],
  ['خط', 'خطوط'],
  ['علم', 'علوم'],
  ['سند', 'اسناد'],
  ['ضریب', 'ضرایب'],
  ['تابع', 'توابع'],
  ['عدد', 'اعداد'],
  ['موج', 'امواج'],
  ['ضابطه', 'ضوابط'],
  ['وسیله', 'وسایل'],
  ['جدول', 'جداول'],
  ['حادثه', 'حوادث'],
  ['عنصر', 'عناصر'],
  ['منطقه', 'مناطق'],
  ['مرکز', 'مراکز'],
  ['تصویر', 'تصاویر'],
  ['متن', 'متون'],
  ['مفهوم', 'مفاهیم'],
  ['مرجع', 'مراجع'],
];

/** Words that only look like an inflection of another. */
const UNINFLECTED =
  wordSet(`تنها تنهایی انها اینها انتها انتهای انتهایی اشتها مالیات عملیات تاسیسات امکانات تشکیلات مقررات
  خدمات اطلاعات انتشارات مختصات مشخصات تسهیلات`);
/** Three-letter nouns whose -ی form means the same; most do not, as «بازی» and «ماهی» show. */
const SHORT_STEMS = wordSet(
  'برق نفت بتن گاز خاک سنگ چوب فلز هنر شهر علم درس شغل اهن چاپ صوت عدد ریل برش خمش کشش',
);
/** Too short to stand alone, but a stem at the end of a compound: «نقشه کشی» is the work of a «نقشه‌کش». */
const VERB_STEMS = wordSet('کش ساز کار ریز بند دار گر سنج یاب گیر');
const MIN_STEM = 4;
const PLURALS = ['ها', 'های', 'هایی'];

const ENDINGS: [ending: RegExp, replacement: string][] = [
  [/(ان|ات|ین)ی?$/, ''],
  [/(گان|ات)ی?$/, 'ه'],
  [/([او])یی$/, '$1'],
  [/([او])یان$/, '$1'],
  [/های$/, 'ه'],
  [/ی$/, ''],
];

/** Typed apart from its word, an ending (or «و») need not be found by itself. */
export const OPTIONAL_WORDS = wordSet('ها های هایی ای ی و');

/** Between two words of a query these need not be found either: «مهندس برق در تهران». */
export const LINKING_WORDS = wordSet('در با از به برای');

/** The word in each accepted spelling, its own first. */
export function spellingsOf(word: string): string[] {
  for (const group of SPELLINGS) {
    const used = group.find((spelling) => word.startsWith(spelling));
    if (used)
      return [
        word,
        ...group.filter((other) => other !== used).map((other) => other + word.slice(used.length)),
      ];
  }
  return [word];
}

const irregularForms = (word: string): string[] | undefined =>
  IRREGULAR_PLURALS.find((pair) => pair.includes(word));
/** After ا the ی is the ezafe: «هوای فشرده». */
const isShortStem = (stem: string): boolean => SHORT_STEMS.has(stem) || /^..ا$/.test(stem);

/** What the word may be a plural or -ی form of. A wrong guess is harmless unless it is a word too. */
export function stemsOf(word: string, { closesCompound }: { closesCompound: boolean }): string[] {
  if (UNINFLECTED.has(word)) return [];
  const irregular = irregularForms(word);
  if (irregular) return irregular.filter((form) => form !== word);
  const stems = ENDINGS.map(([ending, replacement]) => word.replace(ending, replacement)).filter(
    (stem) => stem.length >= MIN_STEM || isShortStem(stem) || (closesCompound && VERB_STEMS.has(stem)),
  );
  const protectedStem = stems.find((stem) => UNINFLECTED.has(stem));
  if (protectedStem) return [protectedStem];
  stems.push(word.replace(/(..)ها(ی|یی)?$/, '$1'));
  return [...new Set(stems.flatMap((stem) => irregularForms(stem) ?? stem))].filter((stem) => stem !== word);
}

/** The plural of a singular, or the reverse. Shorter words are mostly abbreviations: "HTTP" is not "HTTPS". */
export function englishFormsOf(word: string): string[] {
  const [, singular, ending] = /^([a-z]{4,}[a-rt-z])(s?)$/.exec(word) ?? [];
  return singular ? [ending ? singular : `${singular}s`] : [];
}

export function pluralsOf(word: string): string[] {
  return PLURALS.map((ending) => word + ending);
}

/** Plurals that replace a final ه, and so do not start with their singular: «مقالات», «دهندگان». */
export function reshapedPluralsOf(word: string): string[] {
  if (word.length < MIN_STEM || !word.endsWith('ه')) return [];
  return ['ات', 'گان'].map((ending) => word.slice(0, -1) + ending).filter((form) => !UNINFLECTED.has(form));
}

export function inflectionsOf(word: string): string[] {
  const endings = /[او]$/.test(word)
    ? ['ی', 'یی', 'یان']
    : word.endsWith('ه')
      ? ['ای', 'ی']
      : ['ی', 'ان', 'ات', 'ین'];
  const forms = [...endings.map((ending) => word + ending), ...pluralsOf(word)];
  return [...forms.filter((form) => !UNINFLECTED.has(form)), ...reshapedPluralsOf(word)];
}
