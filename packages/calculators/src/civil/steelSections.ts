import { formatNumber } from '@pargar/persian';
import { STEEL_ROWS, type SteelFamily, type SteelRow } from './steelTable';

/** x is the strong axis. W is the elastic modulus and Z the plastic one. */
export interface SteelSection {
  /** IPE180 */
  id: string;
  /** IPE 180 */
  name: string;
  /** «تیرآهن ۱۸»: the market gives sizes in centimetres. */
  spokenName: string;
  family: SteelFamily;
  /** The name's number, which is not always the height: IPBl 100 is 96 mm deep. */
  size: number;
  /** Height, flange width, web and flange thickness, root and toe radius, in mm. */
  h: number;
  b: number;
  tw: number;
  tf: number;
  r1: number;
  r2: number;
  /** cm² */
  area: number;
  /** kg/m */
  mass: number;
  /** I in cm⁴, W and Z in cm³, i in cm. */
  Ix: number;
  Wx: number;
  Zx: number;
  ix: number;
  Iy: number;
  Wy: number;
  Zy: number;
  iy: number;
  /** Torsion constant, cm⁴. */
  J: number;
  /** Warping constant, cm⁶. */
  Cw: number;
  /** Surface to paint, m² per metre. */
  paint: number;
  /** From the back of a channel's web to its centroid, cm. */
  ey?: number;
}

export interface SteelFamilyNames {
  title: string;
  spoken: string;
  /** Its name in European catalogues, where that differs. */
  european?: string;
}

export const STEEL_FAMILIES: readonly SteelFamily[] = ['IPE', 'IPB', 'IPBl', 'IPBv', 'INP', 'UNP'];

export const STEEL_FAMILY_NAMES: Record<SteelFamily, SteelFamilyNames> = {
  IPE: { title: 'تیرآهن نیم‌پهن (معمولی)', spoken: 'تیرآهن' },
  IPB: { title: 'تیرآهن بال‌پهن', spoken: 'هاش سنگین', european: 'HEB' },
  IPBl: { title: 'بال‌پهن سبک', spoken: 'هاش سبک', european: 'HEA' },
  IPBv: { title: 'بال‌پهن فوق‌سنگین', spoken: 'هاش فوق‌سنگین', european: 'HEM' },
  INP: { title: 'تیرآهن باریک (بال شیب‌دار)', spoken: 'تیرآهن باریک', european: 'IPN' },
  UNP: { title: 'ناودانی', spoken: 'ناودانی', european: 'UPN' },
};

function toSection(family: SteelFamily, row: SteelRow): SteelSection {
  const [size, h, b, tw, tf, r1, r2, area, mass, Ix, Wx, Zx, ix, Iy, Wy, Zy, iy, J, Cw, paint, ey] = row;
  const figures = { h, b, tw, tf, r1, r2, area, mass, Ix, Wx, Zx, ix, Iy, Wy, Zy, iy, J, Cw, paint, ey };
  const spokenName = `${STEEL_FAMILY_NAMES[family].spoken} ${formatNumber(size / 10)}`;
  return { id: `${family}${size}`, name: `${family} ${size}`, spokenName, family, size, ...figures };
}

/** By family, then by rising size. */
export const STEEL_SECTIONS: readonly SteelSection[] = STEEL_FAMILIES.flatMap((family) =>
  STEEL_ROWS[family].map((row) => toSection(family, row)),
);

export const steelSectionById = (id: string): SteelSection | undefined =>
  STEEL_SECTIONS.find((section) => section.id === id);

export const steelSectionsOf = (family: SteelFamily): SteelSection[] =>
  STEEL_SECTIONS.filter((section) => section.family === family);

/** The next smaller and the next larger size of its family, where they exist. */
export function steelNeighbours(section: SteelSection): SteelSection[] {
  const family = steelSectionsOf(section.family);
  const position = family.indexOf(section);
  return family.filter((_, index) => Math.abs(index - position) === 1);
}
