import { accountRoutes, type Me } from '@pargar/contract';
import { formatPhone, ltr } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/routes';
import { contactStrings as words } from '../../strings/ownProfile';
import { signInStrings } from '../../strings/signIn';
import { Column, SectionTitle, SettingsRow, Text } from '../common';
import type { Channel } from './useCodeRequest';

export function shownContact({ phone, email }: Me, channel: Channel): string | null {
  const address = channel === 'phone' ? phone && formatPhone(phone) : email;
  return address && ltr(address);
}

export function ContactRows({ user }: { user: Me }): ReactElement {
  const navigation = useAppNavigation();
  const sendsSms = useRead(accountRoutes.config, {}).data?.sms ?? false;

  function row(channel: Channel, canVerify: boolean): ReactElement | null {
    const shown = shownContact(user, channel);
    if (!shown && !canVerify) return null;
    return (
      <SettingsRow
        icon={channel === 'phone' ? 'call-outline' : 'mail-outline'}
        hue={shown ? 'emerald' : 'blue'}
        title={shown ? signInStrings[channel].label : words[channel].add}
        subtitle={shown ?? words.missing}
        onPress={canVerify ? () => navigation.navigate('Contact', { channel }) : undefined}
      />
    );
  }

  return (
    <>
      <SectionTitle title={words.title} />
      <Column gap={8}>
        {row('phone', sendsSms)}
        {row('email', true)}
        <Text variant="caption" tone="muted">
          {words.hint}
        </Text>
      </Column>
    </>
  );
}
