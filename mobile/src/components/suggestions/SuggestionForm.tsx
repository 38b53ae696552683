import { limits, type SuggestionInput, suggestionInput, suggestionRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import { suggestionStrings as words } from '../../strings/suggestions';
import { formResolver } from '../../utils/formResolver';
import { Button, Card, Column, Form, Icon, Row, Text, useConfirm } from '../common';

export function SuggestionForm(): ReactElement {
  const confirm = useConfirm();
  const { form, dropDraft } = useDraftForm<SuggestionInput>('suggestion', {
    defaultValues: { text: '' },
    resolver: formResolver(suggestionInput),
  });
  const sending = useWrite(suggestionRoutes.create, { form });

  const submit = form.handleSubmit(async (body) => {
    if (!(await sending.send({ body })).ok) return;
    form.reset();
    dropDraft();
    void confirm({ ...words.thanks, icon: 'checkmark-circle-outline', hue: 'emerald', cancelLabel: null });
  });

  return (
    <Column gap={14}>
      <Card hue="amber" pad={16}>
        <Row gap={12}>
          <Icon name="bulb-outline" size={28} tone="amber" />
          <Column flex>
            <Text variant="row">{words.invitation}</Text>
            <Text variant="secondary" tone="grey">
              {words.invitationHint}
            </Text>
          </Column>
        </Row>
      </Card>
      <Form.Text
        control={form.control}
        name="text"
        label={words.label}
        multiline
        maxLength={limits.suggestionLength}
      />
      <Button {...sending.button} label={words.send} icon="paper-plane-outline" onPress={submit} />
    </Column>
  );
}
