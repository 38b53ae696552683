import { salaryPreset, takeHomePay } from '@pargar/calculators';
import { describePay, type Job, type Pay } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { jobStrings as words } from '../../strings/jobs';
import { jalaliToday } from '../../utils/today';
import { FigureCard, Text } from '../common';

interface Amounts {
  min: number;
  max: number | null;
  basis: 'gross' | 'net';
}

export const statutoryWage = (): Record<Amounts['basis'], number> =>
  takeHomePay({ amount: 0, basis: 'gross' }, jalaliToday()).minimum;

function amountsOf(pay: Pay | null): Amounts | null {
  if (!pay || pay.kind === 'negotiable') return null;
  if (pay.kind !== 'statutory') return { max: null, ...pay };
  const { gross } = statutoryWage();
  return { min: gross, max: gross, basis: 'gross' };
}

/** To a hundred thousand tomans: children and overtime move the true figure by more. */
const roughNet = (amount: number): number =>
  Math.round(takeHomePay({ amount, basis: 'gross' }, jalaliToday()).net / 1e6) * 1e6;

export function PayCard({ job }: { job: Pick<Job, 'pay' | 'salaryText'> }): ReactElement {
  const navigation = useAppNavigation();
  const amounts = amountsOf(job.pay);
  const remark = job.pay && job.salaryText && (
    <Text variant="secondary" tone="onFill">
      {job.salaryText}
    </Text>
  );
  if (!amounts) {
    return (
      <FigureCard label={words.monthlyPay} value={describePay(job)}>
        {remark}
      </FigureCard>
    );
  }
  const { min, max, basis } = amounts;
  return (
    <FigureCard
      label={job.pay?.kind === 'statutory' ? words.fullTimePay : `${words.monthlyPay}، ${words.bases[basis]}`}
      value={describePay(job)}
      hint={basis === 'gross' ? words.takeHome(roughNet(min), max && roughNet(max)) : undefined}
      action={{
        label: words.calculate[basis],
        icon: 'calculator-outline',
        onPress: () =>
          navigation.navigate('Tool', { id: 'salary', preset: salaryPreset({ amount: min, basis }) }),
      }}
    >
      {remark}
    </FigureCard>
  );
}
