import { jobRenewal, jobRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useWrite } from '../../hooks/useWrite';
import { hiringStrings as words, jobFormStrings } from '../../strings/hiring';
import { submissionStrings } from '../../strings/submissions';
import { type Blank, formResolver } from '../../utils/formResolver';
import { Button, Notice, Sheet } from '../common';
import { lastDay, LastDayField, usualLastDay } from './LastDayField';

type Renewal = { expiresAt: string };

const resolver = formResolver<Blank<Renewal>, Renewal>(jobRenewal.extend({ expiresAt: lastDay }));

/** Open for as long as it is mounted. */
export function RenewSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const form = useForm({ resolver, defaultValues: { expiresAt: usualLastDay() } });
  const renewal = useWrite(jobRoutes.renew, { form, done: words.renewed });
  const send = form.handleSubmit(async (body) => {
    if ((await renewal.send({ params: { id }, body })).ok) onClose();
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title={words.renewTitle}
      footer={<Button {...renewal.button} label={submissionStrings.form.send} onPress={send} />}
    >
      <LastDayField control={form.control} name="expiresAt" label={jobFormStrings.lastDay} />
      <Notice hue="blue" message={words.renewHint} />
    </Sheet>
  );
}
