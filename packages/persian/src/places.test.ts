import { expect, test } from 'vitest';
import {
  PROVINCES,
  allPlaces,
  allSkills,
  comparePersian,
  foldText,
  placeByCode,
  placeLabel,
  placesOfProvince,
  resolvePlace,
  resolveSkill,
  searchPlaces,
  searchSkills,
} from './index';

test('holds every province and place once', () => {
  expect(PROVINCES).toHaveLength(31);
  expect(new Set(allPlaces().map(({ code }) => code)).size).toBe(1477);
  expect(placesOfProvince('alborz')[0]).toMatchObject({ name: 'کرج', isCapital: true });
  expect(placeByCode(900018)).toMatchObject({ name: 'چادرملو', kind: 'site', provinceName: 'یزد' });
});

test.each([
  ['كرج', 'کرج'],
  [' بندر عباس', 'بندرعباس'],
  ['گچساران', 'دوگنبدان'],
  ['تهران', 'تهران'],
  ['شهر تهران', 'تهران'],
  ['شهر کرد', 'شهرکرد'],
  ['استان البرز، شهر کرج', 'کرج'],
  ['فارس - نورآباد', 'نورآباد'],
  ['نورآباد', undefined],
  ['گلستان', undefined],
  ['البرز', undefined],
  ['استان تهران', undefined],
  ['تهران و کرج', undefined],
  ['', undefined],
])('%j resolves to %s', (text, name) => {
  expect(resolvePlace(text)?.name).toBe(name);
});

test('a label never resolves to another place', () => {
  for (const place of allPlaces()) expect([place, null]).toContain(resolvePlace(placeLabel(place)));
});

test('type-ahead puts whole names and capitals first, and starts at a word', () => {
  expect(searchPlaces('كرمان', 2).map(({ name }) => name)).toEqual(['کرمان', 'کرمانشاه']);
  expect(searchPlaces('ش', 2).map(({ name }) => name)).toEqual(['شهرکرد', 'شیراز']);
  expect(searchPlaces('شکوهیه')[0].name).toBe('شهرک صنعتی شکوهیه');
  expect(searchPlaces('هران')).toEqual([]);
});

test('every spelling of a skill resolves to it', () => {
  for (const skill of allSkills()) {
    for (const spelling of [skill.name, ...skill.aliases]) expect(resolveSkill(spelling)).toBe(skill);
  }
  expect(resolveSkill('C')).toBeNull();
  expect(searchSkills('سالی')[0].name).toBe('SolidWorks');
});

test.each([
  [['بابل', 'پاوه', 'تبریز', 'چابهار', 'كرج', 'گرگان', 'لار']],
  [['ورامین', 'همدان', 'یزد']],
  [['آمل', 'ابهر', 'مبحث ۲', 'مبحث 19', 'AutoCAD']],
])('sorts %j', (names) => {
  expect([...names].reverse().sort(comparePersian)).toEqual(names);
});

test('folds letters, digits, marks and spacing', () => {
  expect(foldText(' نقشهٔ  ﺑﺮﻕ\u200cكشي ٢ AutoCAD ')).toBe('نقشه برق کشی 2 autocad');
});
