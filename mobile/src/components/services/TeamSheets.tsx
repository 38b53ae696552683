import { type Team, teamInput, teamMemberInput, teamRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import { teamStrings as words } from '../../strings/services';
import { formResolver } from '../../utils/formResolver';
import { Button, Form, Sheet } from '../common';

const nameResolver = formResolver<{ name: string }, { name: string }>(teamInput);
const memberResolver = formResolver<{ contact: string }, { contact: string }>(teamMemberInput);

/** Renames the team, or makes a new one. */
export function TeamNameSheet({ team, onClose }: { team?: Team; onClose: () => void }): ReactElement {
  const { form, dropDraft } = useDraftForm(`team:${team?.id ?? 'new'}`, {
    resolver: nameResolver,
    defaultValues: { name: team?.name ?? '' },
  });
  const [create, rename] = [useWrite(teamRoutes.create, { form }), useWrite(teamRoutes.rename, { form })];
  const submit = form.handleSubmit(async (body) => {
    const { ok } = await (team ? rename.send({ params: { id: team.id }, body }) : create.send({ body }));
    if (!ok) return;
    dropDraft();
    onClose();
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title={team ? words.rename : words.create}
      footer={<Button {...(team ? rename : create).button} label={words.save} onPress={submit} />}
    >
      <Form.Text control={form.control} name="name" label={words.name} />
    </Sheet>
  );
}

export function TeamMemberSheet({ team, onClose }: { team: Team; onClose: () => void }): ReactElement {
  const { form, dropDraft } = useDraftForm(`team-member:${team.id}`, {
    resolver: memberResolver,
    defaultValues: { contact: '' },
  });
  const { send, button } = useWrite(teamRoutes.addMember, { form });
  const submit = form.handleSubmit(async (body) => {
    if (!(await send({ params: { id: team.id }, body })).ok) return;
    dropDraft();
    onClose();
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title={words.addMember}
      subtitle={team.name}
      footer={<Button {...button} label={words.save} onPress={submit} />}
    >
      <Form.Text
        control={form.control}
        name="contact"
        label={words.contact}
        hint={words.contactHint}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        ltr
      />
    </Sheet>
  );
}
