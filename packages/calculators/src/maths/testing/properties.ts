import fc from 'fast-check';

export const holds = <T>(property: fc.IProperty<T>, numRuns = 300) =>
  fc.assert(property, { seed: 1405, numRuns });
