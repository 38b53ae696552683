import {
  type Applicant,
  applicantRoutes,
  applicationMove,
  type ApplicationMove,
  applicationTransitions,
  jobLimits,
} from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { type Resolver, useWatch } from 'react-hook-form';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import { applicantStrings as words } from '../../strings/hiring';
import { rejectionNames } from '../../strings/jobTerms';
import { type Blank, formResolver } from '../../utils/formResolver';
import { Button, Form, Notice, Sheet } from '../common';
import { optionsOf } from './options';

type Values = Blank<ApplicationMove>;

const checkMove = formResolver<Values, ApplicationMove>(applicationMove);
const resolver: Resolver<Values, unknown, ApplicationMove> = (values, ...rest) =>
  checkMove(values.status === 'rejected' ? values : { ...values, reason: null }, ...rest);
const defaultValues: Values = { status: null, reason: null, message: null };
const reasons = optionsOf(rejectionNames);

/** Moves an applicant to a later stage. Nothing when there is none. */
export function AnswerButton({ applicant: { id, status } }: { applicant: Applicant }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const { form, dropDraft } = useDraftForm(`answer:${id}:${status}`, { resolver, defaultValues });
  const { control } = form;
  const [stage, reason] = useWatch({ control, name: ['status', 'reason'] });
  const move = useWrite(applicantRoutes.move, { form, done: words.answered, inlineError: true });
  const stages = optionsOf(words.stages).filter(({ value }) => applicationTransitions.allows(status, value));
  if (stages.length === 0) return null;

  const send = form.handleSubmit(async (body) => {
    if (!(await move.send({ params: { id }, body })).ok) return;
    setOpen(false);
    form.reset(defaultValues);
    dropDraft();
  });

  return (
    <>
      <Button flex label={words.answer} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={words.answer}
        subtitle={words.answerHint}
        footer={
          <Button
            {...move.button}
            variant={stage === 'rejected' ? 'danger' : 'primary'}
            label={words.send}
            onPress={send}
          />
        }
      >
        <Form.Choice control={control} name="status" label={words.stage} options={stages} />
        {stage === 'rejected' && (
          <Form.Select control={control} name="reason" label={words.reason} options={reasons} />
        )}
        <Form.Text
          control={control}
          name="message"
          label={words.message}
          hint={stage === 'interview' ? words.interviewHint : undefined}
          optional={stage !== 'rejected' || reason !== 'other'}
          multiline
          maxLength={jobLimits.noteLength}
        />
        {move.error ? <Notice hue="red" message={move.error} /> : null}
      </Sheet>
    </>
  );
}
