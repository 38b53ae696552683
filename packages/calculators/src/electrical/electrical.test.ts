import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sizeBuriedCable } from './buriedCable';
import { cases, FEEDER } from './testing/electrical.cases';
import { cases as toolCases } from './testing/tools.cases';

test.each([...cases, ...toolCases])('$name', ({ run }) => run());

test('harsher conditions never give a smaller cable', () => {
  const runs = fc.record({
    phases: fc.constantFrom(1, 3),
    metal: fc.constantFrom('Cu', 'Al'),
    insulation: fc.constantFrom('PVC', 'XLPE'),
    method: fc.constantFrom('D1', 'D2'),
    clearance: fc.constantFrom('touching', '0.25m', '0.5m'),
    current: fc.integer({ min: 1, max: 200 }),
    length: fc.integer({ min: 1, max: 400 }),
    groundTemperature: fc.integer({ min: 5, max: 30 }),
    soilResistivity: fc.constantFrom(0.5, 0.8, 1.5),
    circuits: fc.integer({ min: 1, max: 10 }),
  });
  const conditions = fc.constantFrom('current', 'length', 'groundTemperature', 'soilResistivity', 'circuits');
  const sizeOf = (run) => sizeBuriedCable({ ...FEEDER, ...run }).chosen?.size ?? Infinity;
  fc.assert(
    fc.property(runs, conditions, (run, condition) => {
      expect(sizeOf({ ...run, [condition]: run[condition] * 2 })).toBeGreaterThanOrEqual(sizeOf(run));
    }),
    { seed: 1, numRuns: 500 },
  );
});
