import fc from 'fast-check';
import { expect, test } from 'vitest';
import { axisOf, scaleOf, shortTicks } from './scale';

test('ticks are round, and large ones leave their scale to the caption', () => {
  const axis = axisOf([0, 9_168_002]);
  const { word, label } = shortTicks(axis);
  expect([word, ...axis.ticks.map(label)]).toEqual(['میلیون', '۰', '۲', '۴', '۶', '۸', '۱۰']);
  expect(axisOf([-3.2, 1.2], false).ticks).toEqual([-3, -2, -1, 0, 1]);
});

test('any values, equal ones too, land inside the plot with a few ticks', () => {
  const value = fc.double({ min: -1e200, max: 1e200, noNaN: true });
  fc.assert(
    fc.property(fc.array(value, { maxLength: 4 }), fc.boolean(), (values, widen) => {
      const axis = axisOf(values, widen);
      expect(axis.ticks.length).toBeGreaterThan(1);
      expect(axis.ticks.length).toBeLessThan(9);
      expect(values.map(scaleOf(axis, 0, 100)).every((at) => at >= 0 && at <= 100)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
