import { limits } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { jobFormStrings as words } from '../../strings/hiring';
import { Form, Notice } from '../common';
import type { JobControl, JobValues } from './jobForm';
import { optionsOf } from './options';
import { statutoryWage } from './PayCard';

const payKinds = optionsOf(words.payKinds);
const bases = optionsOf(words.bases);

/** A zero too few, or rials typed for tomans. It only warns, since either amount may be meant. */
function slipIn({ min, basis }: JobValues['pay'], owesFullWage: boolean): string | null {
  if (!min) return null;
  const wage = statutoryWage()[basis ?? 'net'];
  if (min >= 10 * wage) return words.farAboveWage;
  return owesFullWage && min < wage ? words.belowWage(wage) : null;
}

export function PayFields({ control }: { control: JobControl }): ReactElement {
  const [pay, kind, internship, amrieh] = useWatch({
    control,
    name: ['pay', 'kind', 'internship', 'amrieh'],
  });
  const slip = slipIn(pay, kind === 'full' && !internship && !amrieh);
  return (
    <>
      <Form.Choice control={control} name="pay.kind" label={words.pay} options={payKinds} optional />
      {(pay.kind === 'range' || pay.kind === 'floor') && (
        <>
          <Form.Money control={control} name="pay.min" label={words.payMin} hint={words.payHint} />
          {pay.kind === 'range' && <Form.Money control={control} name="pay.max" label={words.payMax} />}
          <Form.Choice control={control} name="pay.basis" label={words.basis} options={bases} />
          {slip && <Notice message={slip} />}
        </>
      )}
      <Form.Text
        control={control}
        name="salaryText"
        label={words.salaryText}
        placeholder={words.salaryExample}
        optional
        maxLength={limits.titleLength}
      />
    </>
  );
}
