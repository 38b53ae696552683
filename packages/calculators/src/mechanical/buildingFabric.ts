import type { FieldUnit } from '../model';

export const U_UNITS: readonly FieldUnit[] = [
  { id: 'si', label: 'W/m²·K', factor: 1 },
  { id: 'kcal', label: 'kcal/h·m²·°C', factor: 1.163 },
  { id: 'btu', label: 'Btu/h·ft²·°F', factor: 5.678263 },
];

export interface Construction {
  id: string;
  name: string;
  /** W/(m²·K) */
  u: number;
  /** What usually lies on its other side. */
  beyond: 'outside' | 'unheated' | 'ground';
  /** Our own estimate, with no source. */
  estimated: boolean;
}

const construction = (
  id: string,
  name: string,
  u: number,
  rest: Partial<Construction> = {},
): Construction => ({ id, name, u, beyond: 'outside', estimated: false, ...rest });
const estimated = { estimated: true };
const sheltered = { beyond: 'unheated' } as const;

/** Typical values from British tables, or computed from `MATERIALS`. None is a figure of the Iranian code. */
export const CONSTRUCTIONS: readonly Construction[] = [
  construction('brick22', 'دیوار آجری ۲۲ سانتی', 2.2),
  construction('brick35', 'دیوار آجری ۳۵ سانتی با اندود گچ', 1.67),
  construction('brickInsulated', 'دیوار آجری ۲۲ سانتی با ۵ سانت پلی‌استایرن', 0.58),
  construction('cavity', 'دیوار دوجداره بدون عایق', 1),
  construction('cavityInsulated', 'دیوار دوجداره با عایق', 0.6),
  construction('concrete20', 'دیوار بتنی ۲۰ سانتی', 3.3),
  construction('clayBlock', 'دیوار بلوک سفالی ۲۰ سانتی با اندود', 1.6, estimated),
  construction('aacBlock', 'دیوار بلوک هبلکس ۲۰ سانتی با اندود', 0.75, estimated),
  construction('brickPartition', 'تیغهٔ آجری ۱۱ سانتی', 2.2, sheltered),
  construction('blockPartition', 'تیغهٔ بلوک سبک ۱۰ سانتی', 1.2, sheltered),
  construction('singleMetal', 'پنجرهٔ تک‌جداره با قاب فلزی', 5.8),
  construction('singleGlazing', 'پنجرهٔ تک‌جدارهٔ چوبی یا یوپی‌وی‌سی', 5),
  construction('doubleGlazing', 'پنجرهٔ دوجدارهٔ یوپی‌وی‌سی', 2.9),
  construction('lowEmissivity', 'پنجرهٔ دوجدارهٔ کم‌گسیل', 1.7),
  construction('timberDoor', 'در چوبی', 2.4),
  construction('steelDoor', 'در فلزی', 5.8, estimated),
  construction('bareSlab', 'سقف بتنی بدون عایق', 4),
  construction('joistRoof', 'سقف تیرچه‌بلوک سفالی بدون عایق', 1.5, estimated),
  construction('flatRoof25', 'بام تخت با ۲٫۵ سانت عایق', 0.9),
  construction('flatRoof50', 'بام تخت با ۵ سانت عایق', 0.7),
  construction('pitchedRoof', 'سقف شیب‌دار با ۱۰ سانت عایق', 0.3),
  construction('groundFloor', 'کف بتنی روی خاک', 0.8, { beyond: 'ground' }),
  construction('floorOverParking', 'کف روی پیلوت بدون عایق', 1.5, estimated),
];

export interface Material {
  id: string;
  name: string;
  /** λ, W/(m·K). */
  conductivity: number;
  /** Our own estimate, with no source. */
  estimated?: boolean;
}

export const MATERIALS: readonly Material[] = [
  { id: 'brick', name: 'آجر', conductivity: 1 },
  { id: 'concrete', name: 'بتن', conductivity: 1.5 },
  { id: 'gypsum', name: 'اندود گچ', conductivity: 0.25 },
  { id: 'wood', name: 'چوب', conductivity: 0.12 },
  { id: 'glass', name: 'شیشه', conductivity: 1 },
  { id: 'polystyrene', name: 'پلی‌استایرن', conductivity: 0.04 },
  { id: 'mortar', name: 'ملات ماسه‌سیمان', conductivity: 1.15, ...estimated },
  { id: 'mineralWool', name: 'پشم سنگ', conductivity: 0.04, ...estimated },
  { id: 'aac', name: 'بلوک هبلکس', conductivity: 0.18, ...estimated },
  { id: 'stone', name: 'سنگ نما', conductivity: 2.3, ...estimated },
];
