import {
  concerns,
  type ItemType,
  limits,
  type ReportInput,
  reportInput,
  reportRoutes,
} from '@pargar/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useUser } from '../../hooks/useStore';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/routes';
import { concernWords, reportStrings as words } from '../../strings/reports';
import { type Blank, formResolver } from '../../utils/formResolver';
import { Button, Column, Form, Notice, OptionRow, Sheet, useToast } from '../common';

interface ReportSheetProps {
  type: ItemType;
  id: string;
  open: boolean;
  onClose: () => void;
}

/** A guest fills it in too, and signs in on sending. Give it the item's id as its `key` where the item changes. */
export function ReportSheet({ type, id, open, onClose }: ReportSheetProps): ReactElement {
  const [navigation, toast] = [useAppNavigation(), useToast()];
  const isModerator = useUser()?.role === 'moderator';
  const { form, dropDraft } = useDraftForm<Blank<ReportInput>, ReportInput>(`report:${id}`, {
    defaultValues: { targetType: type, targetId: id, concern: null, reason: '' },
    resolver: formResolver(reportInput),
  });
  const { field: concern, fieldState } = useController({ control: form.control, name: 'concern' });
  const filing = useWrite(reportRoutes.create, { form, inlineError: true, refetch: false });
  const problem = fieldState.error ? words.chooseConcern : filing.error;

  const submit = form.handleSubmit(async (typed) => {
    const outcome = await filing.send({ body: { ...typed, targetType: type, targetId: id } });
    if (!outcome.ok) return;
    onClose();
    form.reset();
    dropDraft();
    const handleNow = (): void => navigation.navigate('ReportCase', { id: outcome.reply.caseId });
    toast(words.sent, isModerator ? { action: { label: words.handleNow, onPress: handleNow } } : undefined);
  });

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={words.report(type)}
      subtitle={type === 'message' ? words.messagePrivacy : words.privacy}
      footer={
        <Column gap={8}>
          {problem ? <Notice hue="red" message={problem} /> : null}
          <Button {...filing.button} label={words.send} icon="flag-outline" onPress={submit} />
        </Column>
      }
    >
      <Column role="radiogroup" aria-label={words.question}>
        {concerns.map((each) => (
          <OptionRow
            key={each}
            {...concernWords[each]}
            selected={each === concern.value}
            onPress={() => {
              form.clearErrors();
              concern.onChange(each);
            }}
          />
        ))}
      </Column>
      <Form.Text
        control={form.control}
        name="reason"
        label={words.details}
        optional={concern.value !== 'other'}
        multiline
        maxLength={limits.reasonLength}
      />
    </Sheet>
  );
}
