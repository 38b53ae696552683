import type { SteelSection } from './steelSections';

export type OutlinePoint = readonly [x: number, y: number];
type Corner = readonly [x: number, y: number, radius: number];

const CHORDS_PER_FILLET = 12;

/** The slope of the flange's inner face: 0.14 is 14 %. */
export function flangeSlope({ family, size }: SteelSection): number {
  if (family === 'UNP') return size <= 300 ? 0.08 : 0.05;
  return family === 'INP' ? 0.14 : 0;
}

/** How far from the flange's tip `tf` is measured, in mm. */
export function flangeGauge({ family, size, b, tw }: SteelSection): number {
  if (family === 'UNP') return size <= 300 ? b / 2 : (b - tw) / 2;
  return b / 4;
}

function corners(section: SteelSection): Corner[] {
  const { family, h, b, tw, tf, r1, r2 } = section;
  const webFace = family === 'UNP' ? tw : (b + tw) / 2;
  const toe = tf - flangeSlope(section) * flangeGauge(section);
  const root = toe + flangeSlope(section) * (b - webFace);
  // prettier-ignore
  const openSide: Corner[] = [
    [b, 0, 0], [b, toe, r2], [webFace, root, r1], [webFace, h - root, r1], [b, h - toe, r2], [b, h, 0],
  ];
  if (family === 'UNP') return [...openSide, [0, h, 0], [0, 0, 0]];
  return [...openSide, ...openSide.map(([x, y, radius]): Corner => [b - x, h - y, radius])];
}

/** The arc that touches both edges of a corner. */
function fillet(before: Corner, [x, y, radius]: Corner, after: Corner): OutlinePoint[] {
  if (radius === 0) return [[x, y]];
  const heading = Math.atan2(y - before[1], x - before[0]);
  const change = Math.atan2(after[1] - y, after[0] - x) - heading;
  const turn = Math.atan2(Math.sin(change), Math.cos(change));
  const setback = radius * Math.tan(Math.abs(turn) / 2);
  const signedRadius = Math.sign(turn) * radius;
  const centreX = x - setback * Math.cos(heading) - signedRadius * Math.sin(heading);
  const centreY = y - setback * Math.sin(heading) + signedRadius * Math.cos(heading);
  return Array.from({ length: CHORDS_PER_FILLET + 1 }, (_, chord) => {
    const angle = heading + (turn * chord) / CHORDS_PER_FILLET;
    return [centreX + signedRadius * Math.sin(angle), centreY - signedRadius * Math.cos(angle)];
  });
}

/** The section as a closed polygon in mm, inside a box of b by h. A channel's web lies along x = 0. */
export function steelOutline(section: SteelSection): OutlinePoint[] {
  // The first and last corners are sharp, so they need no neighbours.
  return corners(section).flatMap((corner, i, all) =>
    fillet(all[i - 1] ?? corner, corner, all[i + 1] ?? corner),
  );
}
