import { PLACE_TABLE } from './data/places';
import { PROVINCES } from './data/provinces';
import { foldKey, foldText } from './fold';
import { lazy } from './lazy';
import { buildNameIndex } from './nameIndex';

export { PROVINCES };
export type Province = (typeof PROVINCES)[number];
export type ProvinceId = Province['id'];

export interface Place {
  /** Names repeat across provinces, so only the code identifies a place. */
  code: number;
  name: string;
  aliases: string[];
  provinceId: ProvinceId;
  provinceName: string;
  kind: 'city' | 'site';
  isCapital: boolean;
}

export const PROVINCE_IDS: readonly ProvinceId[] = PROVINCES.map(({ id }) => id);
const FIRST_SITE_CODE = 900_000;

export const allPlaces = lazy((): readonly Place[] =>
  PROVINCES.flatMap((province) =>
    PLACE_TABLE[province.id].split(/[|\n]/).map((entry, index): Place => {
      const code = parseInt(entry, 10);
      const [name = '', ...aliases] = entry.replace(/^\d+/, '').split('=');
      const kind = code < FIRST_SITE_CODE ? 'city' : 'site';
      return {
        code,
        name,
        aliases,
        provinceId: province.id,
        provinceName: province.name,
        kind,
        isCapital: index === 0,
      };
    }),
  ),
);

const byCode = lazy(() => new Map(allPlaces().map((place) => [place.code, place])));
const provinceNames = lazy(() => buildNameIndex<Province>(PROVINCES, ({ name }) => [name, `استان ${name}`]));
const placeNames = lazy(() => {
  const capitals = allPlaces().filter(({ isCapital }) => isCapital);
  return buildNameIndex([...new Set([...capitals, ...allPlaces()])], ({ name, aliases }) => [
    name,
    ...aliases,
  ]);
});

export function placeByCode(code: number): Place | undefined {
  return byCode().get(code);
}

export function provinceById(id: string): Province | undefined {
  return PROVINCES.find((province) => province.id === id);
}

/** The capital first. */
export function placesOfProvince(id: ProvinceId): Place[] {
  return allPlaces().filter(({ provinceId }) => provinceId === id);
}

export function resolveProvince(text: string): Province | null {
  return provinceNames().exact(text)[0] ?? null;
}

/** A place's own name outranks another's alias. */
function named(text: string, provinceId?: ProvinceId): Place[] {
  const found = placeNames()
    .exact(text)
    .filter((place) => !provinceId || place.provinceId === provinceId);
  const byOwnName = found.filter(({ name }) => foldKey(name) === foldKey(text));
  return byOwnName.length > 0 ? byOwnName : found;
}

function namedWithProvince(text: string): Place[] {
  const key = foldKey(text);
  return PROVINCES.flatMap(({ id, name }) => {
    const province = foldKey(name);
    if (key.startsWith(province)) return named(key.slice(province.length), id);
    return key.endsWith(province) ? named(key.slice(0, -province.length), id) : [];
  });
}

/** The one place that the text names, alone or beside its province («فارس، نورآباد»); null if none or several. */
export function resolvePlace(text: string): Place | null {
  const bare = foldText(text).replace(/(^|[،,(-] ?)(شهر|شهرستان) |(^|[ ،,(-])استان /g, ' ');
  for (const spelling of [text, bare]) {
    // «گلستان» is a province before it is a town near Tehran.
    const alone = named(spelling, resolveProvince(spelling)?.id);
    const [place, another] = alone.length > 0 ? alone : namedWithProvince(spelling);
    if (place || resolveProvince(spelling)) return place && !another ? place : null;
  }
  return null;
}

/** For pickers; capitals come first among equals. */
export function searchPlaces(query: string, limit = 50): Place[] {
  return placeNames().search(query, limit);
}

/** The name, with the province where another place shares it. */
export function placeLabel(place: Place): string {
  return resolvePlace(place.name) === place ? place.name : `${place.name} (${place.provinceName})`;
}
