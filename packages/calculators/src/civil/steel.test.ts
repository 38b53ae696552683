import fc from 'fast-check';
import { expect, test } from 'vitest';
import { close } from '../model/testing/cases';
import { adequateSections, SECTION_DEMANDS } from './lightestSection';
import { steelOutline } from './steelOutline';
import { searchSteel } from './steelSearch';
import { STEEL_SECTIONS } from './steelSections';
import { cases } from './testing/steel.cases';
import { cases as toolCases } from './testing/tools.cases';

test.each([...cases, ...toolCases])('$name', ({ run }) => run());

const edgesOf = (points) => points.map((point, index) => [...point, ...points[(index + 1) % points.length]]);
const sum = (edges, term) => edges.reduce((total, edge) => total + term(...edge), 0);

/** A polygon's properties in cm, by Green's theorem. */
function measure(section) {
  const edges = edgesOf(steelOutline(section).map(([x, y]) => [x / 10, (y - section.h / 2) / 10]));
  const integral = (term) => sum(edges, (x, y, u, v) => (x * v - u * y) * term(x, y, u, v));
  const area = integral(() => 1 / 2);
  const ey = integral((x, _y, u) => (x + u) / 6) / area;
  const Ix = integral((_x, y, _u, v) => (y * y + y * v + v * v) / 12);
  const Iy = integral((x, _y, u) => (x * x + x * u + u * u) / 12) - area * ey ** 2;
  // Only the web's upright faces cross the axis, so clamping y cuts the outline in half.
  const half = edges.map(([x, y, u, v]) => [x, Math.max(y, 0), u, Math.max(v, 0)]);
  return {
    area,
    ey,
    Ix,
    Iy,
    mass: area * 0.785,
    Wx: Ix / (section.h / 20),
    Wy: Iy / (section.b / 10 - ey),
    Zx: sum(half, (x, y, u, v) => ((x * v - u * y) * (y + v)) / 3),
    ix: Math.sqrt(Ix / area),
    iy: Math.sqrt(Iy / area),
    paint: sum(edges, (x, y, u, v) => Math.hypot(u - x, v - y)) / 100,
  };
}

test.each(STEEL_SECTIONS)('$name agrees with the outline that is drawn', (section) => {
  // Tapered sections have three figures only, and the catalogue puts Zx of UNP 65 and 80 1.3 % high.
  const tolerance = section.r2 === 0 ? 0.004 : 0.014;
  for (const [key, measured] of Object.entries(measure(section)))
    close(section[key] ?? section.b / 20, measured, tolerance, key);
});

test('no section lighter than the chosen one meets the need', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SECTION_DEMANDS), fc.integer({ min: 1, max: 20000 }), (key, needed) => {
      const [chosen] = adequateSections({ [key]: needed });
      const lighter = STEEL_SECTIONS.filter(({ mass }) => mass < (chosen?.mass ?? Infinity));
      expect(lighter.every((section) => section[key] < needed)).toBe(true);
      if (chosen) expect(chosen[key]).toBeGreaterThanOrEqual(needed);
    }),
    { seed: 1 },
  );
});

test('any text searches without repeating a section', () => {
  const piece = fc.oneof(
    fc.constantFrom('هاش', 'تیر', 'h', 'ip', '۱', '0', '.', ' '),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 5 }), (pieces) => {
      const found = searchSteel(pieces.join(''));
      expect(new Set(found).size).toBe(found.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});
