import { Fragment, type ReactElement, useEffect } from 'react';
import { DeletionButton, PendingDeletion } from '../../components/account/DeletionRequest';
import { DisplaySettings } from '../../components/account/DisplaySettings';
import { GuestCard, ProfileCard } from '../../components/account/ProfileCard';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Column, Notice, Screen, SectionTitle, SettingsRow, Spacer } from '../../components/common';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { refreshUser } from '../../services/currentUser';
import { accountStrings } from '../../strings/account';
import { describeFailure } from '../../strings/errors';
import { shellStrings } from '../../strings/shell';
import { accountGroups, rowsFor } from './accountRows';

export function AccountScreen(): ReactElement {
  const navigation = useAppNavigation();
  const user = useUser();
  const services = useServices();
  useEffect(() => void refreshUser(services), [services]);
  // Sign-in also asks for the name that a new member has yet to give.
  const openSignIn = (): void => navigation.navigate('SignIn');

  return (
    <Screen title={shellStrings.account} scroll>
      {user ? (
        <ProfileCard
          user={user}
          onPress={user.displayName ? () => navigation.navigate('EditProfile') : openSignIn}
        />
      ) : (
        <GuestCard onSignIn={openSignIn} />
      )}
      {user?.suspended && (
        <Notice
          hue="red"
          icon="ban-outline"
          message={describeFailure({ code: 'account_suspended' })}
          action={{ label: accountStrings.whySuspended, onPress: () => navigation.navigate('Inbox') }}
        />
      )}
      {accountGroups.map((group) => {
        const rows = rowsFor(user, group);
        if (rows.length === 0) return null;
        return (
          <Fragment key={group}>
            <SectionTitle title={accountStrings.groups[group]} />
            <Column gap={8}>
              {rows.map((row) => (
                <SettingsRow key={row.title} {...row} onPress={() => row.open(navigation, user)} />
              ))}
            </Column>
          </Fragment>
        );
      })}
      <SectionTitle title={accountStrings.display.title} />
      <DisplaySettings />
      <Spacer />
      {user && <SignOutButton />}
      {user && (user.erasesAt ? <PendingDeletion erasesAt={user.erasesAt} /> : <DeletionButton />)}
    </Screen>
  );
}
