import { expect, test } from 'vitest';
import { pointsTo } from './erasure';

test.each([
  ['کلاس استاد «كاوياني»', 'رضا کاویانی', true],
  ['یاران محمدرضا', 'محمد رضا', true],
  ['ETABS with REZA', 'Reza K', true],
  ['تدریس ۰۹۱۲ ۷۶۵ ۴۳۲۱', '', true],
  ['reza@example.com', '', true],
  ['عمران ۱۴۰۲-۱۴۰۳', '', false],
  ['پروژه‌های فعلی', 'علی', false],
  ['رضایت مشتری', 'رضا کاویانی', false],
])('whether the group «%s» points to «%s»', (groupName, personName, expected) => {
  expect(pointsTo(groupName, personName)).toBe(expected);
});
