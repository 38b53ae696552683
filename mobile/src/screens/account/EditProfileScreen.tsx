import { accountRoutes, limits, type Me, type ProfileChanges, profileChanges } from '@pargar/contract';
import type { ReactElement } from 'react';
import { AvatarEditor } from '../../components/account/AvatarEditor';
import { ContactRows } from '../../components/account/ContactRows';
import { Button, Form, Screen } from '../../components/common';
import { SignInInvitation } from '../../components/shell/SignInInvitation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useAppDispatch, useUser } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/routes';
import { userLoaded } from '../../store/slices/session';
import { accountStrings } from '../../strings/account';
import { editProfileStrings as words } from '../../strings/ownProfile';
import { signInStrings } from '../../strings/signIn';
import { formResolver } from '../../utils/formResolver';

function ProfileForm({ user }: { user: Me }): ReactElement {
  const [navigation, dispatch] = [useAppNavigation(), useAppDispatch()];
  const { form, dropDraft } = useDraftForm<Pick<Me, 'displayName' | 'bio'>, ProfileChanges>('profile', {
    defaultValues: { displayName: user.displayName, bio: user.bio },
    resolver: formResolver(profileChanges),
  });
  const saving = useWrite(accountRoutes.updateMe, { form, done: words.saved });

  const submit = form.handleSubmit(async (body) => {
    const outcome = await saving.send({ body });
    if (!outcome.ok) return;
    dispatch(userLoaded(outcome.reply));
    dropDraft();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      title={words.title}
      scroll
      footer={<Button {...saving.button} label={words.save} onPress={submit} />}
    >
      <AvatarEditor user={user} />
      <Form.Text
        control={form.control}
        name="displayName"
        label={signInStrings.name.label}
        autoComplete="name"
        maxLength={limits.nameLength}
      />
      <Form.Text
        control={form.control}
        name="bio"
        label={words.bio}
        hint={words.bioHint}
        optional
        multiline
        maxLength={limits.bioLength}
      />
      <ContactRows user={user} />
    </Screen>
  );
}

export function EditProfileScreen(): ReactElement {
  const user = useUser();
  if (user) return <ProfileForm key={user.id} user={user} />;
  return (
    <Screen title={words.title} scroll>
      <SignInInvitation icon="person-outline" title={accountStrings.guest.title} />
    </Screen>
  );
}
