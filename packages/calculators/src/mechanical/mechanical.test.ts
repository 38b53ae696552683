import fc from 'fast-check';
import { expect, test } from 'vitest';
import { close } from '../model/testing/cases';
import { gasDensity, orificeBore, orificeFlow } from './orifice';
import { cases } from './testing/mechanical.cases';
import { cases as toolCases } from './testing/tools.cases';

test.each([...cases, ...toolCases])('$name', ({ run }) => run());

const WATER = {
  pipeDiameter: 0.1,
  boreDiameter: 0.05,
  differentialPressure: 25000,
  density: 998,
  viscosity: 0.001,
  taps: 'corner',
} as const;
const flowOf = (changes) => orificeFlow({ ...WATER, ...changes });
const gasAt = (upstreamPressure) => ({ gas: { upstreamPressure, isentropicExponent: 1.4 } });

test.each([
  ['d', (step) => ({ boreDiameter: 0.0125 - step })],
  ['D', (step) => ({ pipeDiameter: 0.05 - step, boreDiameter: 0.025 })],
  ['D', (step) => ({ pipeDiameter: 1 + step, boreDiameter: 0.5 })],
  ['beta', (step) => ({ boreDiameter: 0.075 + step })],
  ['beta', (step) => ({ pipeDiameter: 0.2, boreDiameter: 0.02 - step })],
  ['pressure_ratio', (step) => gasAt(100000 * (1 - step))],
])('the limit on %s holds at its edge and breaks just past it', (limit, at) => {
  expect(flowOf(at(0)).violations).toEqual([]);
  expect(flowOf(at(1e-6)).violations).toEqual([limit]);
});

test('the least Reynolds number depends on the taps and on β', () => {
  expect(flowOf({ boreDiameter: 0.056 }).minimumReynolds).toBe(5000);
  close(flowOf({ boreDiameter: 0.07 }).minimumReynolds, 7840);
  close(flowOf({ boreDiameter: 0.07, taps: 'flange' }).minimumReynolds, 8330);
});

test('the uncertainty grows at either end of β, in small pipes and in slow flow', () => {
  close(flowOf({}).uncertainty, 0.5);
  close(flowOf({ boreDiameter: 0.015 }).uncertainty, 0.55);
  close(flowOf({ boreDiameter: 0.07 }).uncertainty, 0.6669);
  close(flowOf({ pipeDiameter: 0.0508, boreDiameter: 0.0254 }).uncertainty, 0.68);
  close(flowOf({ boreDiameter: 0.055, viscosity: 0.02 }).uncertainty, 1);
});

test.each([{ boreDiameter: 0.1 }, { boreDiameter: 0 }, gasAt(25000), { viscosity: 0 }, { density: NaN }])(
  'an impossible orifice is refused: %j',
  (changes) => {
    expect(() => flowOf(changes)).toThrow(RangeError);
  },
);

test('no bore is offered for a flow that the pipe cannot pass', () => {
  expect(orificeBore(WATER, 1000)).toBeUndefined();
});

test('air has its textbook density', () => close(gasDensity(101325, 28.96, 288.15, 1), 1.225, 1e-3));

test('the bore for an orifice’s own flow is that orifice, even in thick oil', () => {
  const lines = fc.record({
    pipeDiameter: fc.integer({ min: 25, max: 1200 }).map((mm) => mm / 1000),
    differentialPressure: fc.integer({ min: 50, max: 100000 }),
    density: fc.integer({ min: 1, max: 1500 }),
    viscosity: fc.constantFrom(1e-5, 1e-3, 0.1, 10),
    taps: fc.constantFrom('corner', 'flange', 'D_D/2'),
    gas: fc.constantFrom(undefined, gasAt(400000).gas),
  });
  fc.assert(
    fc.property(lines, fc.integer({ min: 5, max: 75 }), (line, percent) => {
      const boreDiameter = (line.pipeDiameter * percent) / 100;
      close(orificeBore(line, orificeFlow({ ...line, boreDiameter }).massFlow), boreDiameter);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
