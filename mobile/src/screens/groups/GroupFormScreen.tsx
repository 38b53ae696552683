import { type Group, groupInput, type GroupInput, groupRoutes, limits } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button, Column, FieldFrame, Form, OptionRow, Screen } from '../../components/common';
import { kindOf } from '../../components/groups/groupLooks';
import { NewOrEdited } from '../../components/submissions/NewOrEdited';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { groupStrings as words } from '../../strings/groups';
import { type Blank, formResolver } from '../../utils/formResolver';

const resolver = formResolver<Blank<GroupInput>, GroupInput>(groupInput);

function GroupForm({ group }: { group?: Group }): ReactElement {
  const navigation = useAppNavigation();
  const { form, dropDraft } = useDraftForm(`group:${group?.id ?? 'new'}`, {
    resolver,
    defaultValues: {
      name: group?.name ?? '',
      description: group?.description ?? '',
      isPublic: group?.isPublic ?? false,
    },
  });
  const { control } = form;
  const { field: kind } = useController({ control, name: 'isPublic' });
  const create = useWrite(groupRoutes.create, { form, done: words.created });
  const update = useWrite(groupRoutes.update, { form, done: words.saved });

  const save = form.handleSubmit(async (body) => {
    const outcome = await (group ? update.send({ params: { id: group.id }, body }) : create.send({ body }));
    if (!outcome.ok) return;
    dropDraft();
    if (group) navigation.goBack();
    else navigation.replace('Group', { id: outcome.reply.id });
  });

  return (
    <Screen
      title={group ? words.edit : words.create}
      scroll
      footer={
        <Button
          {...(group ? update : create).button}
          label={group ? words.save : words.submit}
          onPress={save}
        />
      }
    >
      <Form.Text
        control={control}
        name="name"
        label={words.name}
        placeholder={words.nameExample}
        maxLength={limits.nameLength}
      />
      <Form.Text
        control={control}
        name="description"
        label={words.description}
        optional
        multiline
        maxLength={limits.bioLength}
      />
      {!group && (
        <FieldFrame label={words.kind} hint={words.kindHint}>
          <Column role="radiogroup" aria-label={words.kind} padX={8}>
            {[false, true].map((isPublic) => (
              <OptionRow
                key={String(isPublic)}
                {...kindOf({ isPublic })}
                selected={kind.value === isPublic}
                onPress={() => kind.onChange(isPublic)}
              />
            ))}
          </Column>
        </FieldFrame>
      )}
    </Screen>
  );
}

export function GroupFormScreen({ route }: ScreenProps<'GroupForm'>): ReactElement {
  return (
    <NewOrEdited title={words.edit} route={groupRoutes.get} id={route.params?.id}>
      {(group) => <GroupForm group={group} />}
    </NewOrEdited>
  );
}
