import fc from 'fast-check';
import { test } from 'vitest';
import { FORM_TOOLS, isNumeric, isSigned, makeEntries, unitKey, unitsOf } from '.';
import type { Field, Fields, Preset, PresetValue, Range } from '.';
import { TODAY } from './model/testing/typeInto';
import { cases, checkOutcome } from './testing/catalogue.cases';

test.each(cases)('$name', ({ run }) => run());

const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 12 }),
  fc.string({ unit: fc.constantFrom(...'0019۰۱۵٩.,/٫٬-−+e \u200f'), maxLength: 10 }),
  fc.double().map(String),
  fc.constantFrom('', '0', '-0', '1e308', '5e-324', '9'.repeat(500), '__proto__'),
);

/** Numbers that mostly pass the field's own checks, and so reach the formula: its limits and every size between. */
function allowedText(range: Range & { integer?: boolean; kind?: string }): fc.Arbitrary<string> {
  const whole = range.integer || range.kind === 'money';
  const low = range.min ?? range.above ?? (isSigned(range) ? -1e15 : 0);
  const high = range.max ?? range.below ?? 1e15;
  const sized = fc.tuple(fc.integer({ min: -999, max: 999 }), fc.integer({ min: -15, max: 12 }));
  return fc
    .oneof(
      fc.constantFrom(low, high, low + 1e-12, high - 1e-12, 0, 1),
      sized.map(([digits, power]) => Number(`${low < 0 ? digits : Math.abs(digits)}e${power}`)),
      fc.integer({ min: -20, max: 200 }),
    )
    .map((value) => Math.min(high, Math.max(low, value)))
    .map((value) => String(whole ? Math.ceil(value) : value));
}

function valuesOf(spec: Field, wild: boolean): fc.Arbitrary<PresetValue> {
  if (isNumeric(spec)) return wild ? anyText : allowedText(spec);
  switch (spec.kind) {
    case 'switch':
      return fc.boolean();
    case 'choice':
      return fc.constantFrom(...spec.options.map(({ value }) => value));
    case 'text':
      return fc.oneof(fc.string({ unit: 'binary', maxLength: 70 }), fc.constantFrom('IPE 200', '__proto__'));
    case 'list':
      return fc.array(presetsOf(spec.columns, wild, true), {
        maxLength: Math.min(spec.maxRows, (spec.minRows ?? 1) + 4),
      });
    case 'coefficients': {
      const cell = wild ? anyText : allowedText({ signed: true });
      return fc.tuple(...spec.symbols.map((row) => fc.tuple(...row.map(() => cell))));
    }
  }
}

function presetsOf(fields: Fields, wild: boolean, complete = false): fc.Arbitrary<Preset> {
  const parts = Object.entries(fields).map(([name, spec]) =>
    fc
      .tuple(valuesOf(spec, wild), fc.constantFrom(undefined, ...unitsOf(spec).map(({ id }) => id)))
      .map(([value, unit]) => ({ [name]: value, [unitKey(name)]: unit })),
  );
  const chosen = complete
    ? fc.tuple(...parts)
    : fc.array(fc.oneof(...parts), { minLength: 1, maxLength: parts.length * 2 });
  return chosen.map((list) => Object.assign({}, ...list));
}

test.each(FORM_TOOLS)('$id: no text in any field throws, hangs or shows a broken number', (tool) => {
  const example = makeEntries(tool.fields, TODAY, tool.example);
  const typing = fc.oneof(
    presetsOf(tool.fields, true),
    presetsOf(tool.fields, false),
    presetsOf(tool.fields, false, true),
  );
  fc.assert(
    fc.property(typing, (typed) => checkOutcome(tool, { ...example, ...typed })),
    { seed: 1, numRuns: 600 },
  );
});
