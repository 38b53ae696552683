import type { FieldUnit } from '../model';

/** One US gallon a minute, in m³/s. */
export const GPM = 0.003785411784 / 60;

/** To m³/s. */
export const VOLUME_FLOWS: readonly FieldUnit[] = [
  { id: 'm3_h', label: 'm³/h', factor: 1 / 3600 },
  { id: 'l_s', label: 'L/s', factor: 1 / 1000 },
  { id: 'l_min', label: 'L/min', factor: 1 / 60_000 },
  { id: 'gpm', label: 'gpm', factor: GPM },
];

/** To kg/s. */
export const MASS_FLOWS: readonly FieldUnit[] = [
  { id: 'kg_s', label: 'kg/s', factor: 1 },
  { id: 'kg_h', label: 'kg/h', factor: 1 / 3600 },
  { id: 't_h', label: 't/h', factor: 1000 / 3600 },
];
