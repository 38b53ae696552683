import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  allPlaces,
  allSkills,
  matchRanges,
  matchesQuery,
  oneSlipAway,
  otherLayouts,
  parseQuery,
  textMatcher,
} from '../index';
import { DIFFERENT_PAIRS, MATCHING_PAIRS } from '../testing/searchPairs';

const seeded = { seed: 1405, numRuns: 500 };
const finds = (query, text) => textMatcher(text)(parseQuery(query));
const marked = (query, text) => matchRanges(query, text).map(({ start, end }) => text.slice(start, end));

test.each(MATCHING_PAIRS)('%s: %j finds %j', (_kind, query, text) => {
  expect(finds(query, text)).toBe(true);
  expect(matchesQuery(query, text)).toBe(true);
});

test.each(DIFFERENT_PAIRS)('%s: %j does not find %j', (_kind, query, text) => {
  expect(finds(query, text)).toBe(false);
});

test('every spelling of a skill finds every other', () => {
  for (const { name, aliases } of allSkills()) {
    const spellings = [name, ...aliases];
    for (const query of spellings) {
      expect(spellings.filter((other) => !finds(query, `مسلط به ${other} و آشنا با کار`))).toEqual([]);
    }
  }
});

test('every place is found by its name and aliases, unless the alias is a province', () => {
  const missed = allPlaces().flatMap(({ name, aliases }) =>
    [name, ...aliases].filter((query) => !finds(query, `کار در ${name}`)),
  );
  expect(missed).toEqual(['البرز']);
});

test('a compound is found however either side spaces it', () => {
  const compound = fc.constantFrom(
    'برنامه ریزی',
    'جوش کار',
    'آب و هوا',
    'پیش ساخته',
    'بین المللی',
    'هم کاری',
    'قالب ساز ها',
  );
  const gap = fc.constantFrom(' ', '\u200c', '', '\u200c ', '-');
  fc.assert(
    fc.property(compound, gap, gap, (words, typed, written) =>
      finds(words.replaceAll(' ', typed), `دورهٔ ${words.replaceAll(' ', written)} نوین`),
    ),
    seeded,
  );
});

test('any text that has a word finds itself', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'ابرقهیيکونتدس  \u200c،.c+#net۱2ٔـ'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 30, size: 'max' }),
      (text) => finds(text, text) === parseQuery(text).terms.length > 0,
    ),
    { ...seeded, numRuns: 3000 },
  );
});

test('a list on the phone narrows from the first letter', () => {
  expect(['و', 'ip', 'IPE 1', 'اقس وا'].map((query) => matchesQuery(query, 'اقساط وام IPE180'))).toEqual([
    true,
    true,
    true,
    true,
  ]);
  expect(['', '؟', 'ساط', 'IPE 2'].some((query) => matchesQuery(query, 'اقساط وام IPE180'))).toBe(false);
});

test('marks whole words as the text spells them', () => {
  expect(marked('برنامهنویس سی شارپ', 'استخدام برنامه‌نويس ارشد (C#)')).toEqual(['برنامه‌نويس', 'C#']);
  expect(marked('مدرس برق', 'مُدَرِّسان رشتهٔ ﺑﺮﻕ')).toEqual(['مُدَرِّسان', 'ﺑﺮﻕ']);
});

test('retypes on the other layout, and undoes one slip', () => {
  expect(otherLayouts('l;hkd;')).toContain('مکانیک');
  expect(otherLayouts('\\v,Ci')).toContain('پروژه');
  expect(otherLayouts('حغفاخد')).toEqual(['python']);
  for (const slip of ['مهدنس', 'مهنس', 'مهنددس', 'مهندص']) expect(oneSlipAway(slip)).toContain('مهندس');
});
