import { accountRoutes, profileChanges } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAppDispatch } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { userLoaded } from '../../store/slices/session';
import { signInStrings } from '../../strings/signIn';
import { formResolver } from '../../utils/formResolver';
import { Button, Form, Notice } from '../common';
import { SignInStep } from './SignInStep';

const words = signInStrings.name;
const nameSchema = profileChanges.pick({ displayName: true }).required();

export function NameStep({ onDone }: { onDone: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { displayName: '' }, resolver: formResolver(nameSchema) });
  const save = useWrite(accountRoutes.updateMe, { form, inlineError: true });

  const submit = form.handleSubmit(async (body) => {
    const outcome = await save.send({ body });
    if (!outcome.ok) return;
    dispatch(userLoaded(outcome.reply));
    onDone();
  });

  return (
    <SignInStep title={words.title} subtitle={words.subtitle}>
      <Form.Text
        control={form.control}
        name="displayName"
        label={words.label}
        autoFocus
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      {save.error ? <Notice hue="red" message={save.error} /> : null}
      <Button label={words.submit} gradient="violet" {...save.button} onPress={submit} />
    </SignInStep>
  );
}
