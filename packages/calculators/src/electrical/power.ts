export type Phases = 1 | 3;

const phaseFactor = (phases: Phases): number => (phases === 3 ? Math.sqrt(3) : 1);

/** S = √3·V·I/1000 in kVA, from the line voltage and current; one phase has no √3. */
export const apparentPower = (phases: Phases, volts: number, amperes: number): number =>
  (phaseFactor(phases) * volts * amperes) / 1000;

/** I = 1000·S/(√3·V) in amperes; one phase has no √3. */
export const lineCurrent = (phases: Phases, volts: number, kVA: number): number =>
  (1000 * kVA) / (phaseFactor(phases) * volts);
