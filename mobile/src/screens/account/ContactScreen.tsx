import type { Me } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { CodeStep } from '../../components/account/CodeStep';
import { shownContact } from '../../components/account/ContactRows';
import { ContactStep } from '../../components/account/ContactStep';
import type { SentCode } from '../../components/account/useCodeRequest';
import { Notice, Screen, useToast } from '../../components/common';
import { useAppDispatch, useUser } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { userLoaded } from '../../store/slices/session';
import { contactStrings as words } from '../../strings/ownProfile';

/** Adds a phone number or an e-mail address to the account, or replaces the one that it has. */
export function ContactScreen({ navigation, route }: ScreenProps<'Contact'>): ReactElement {
  const { channel } = route.params;
  const [user, dispatch, toast] = [useUser(), useAppDispatch(), useToast()];
  const [typed, setTyped] = useState('');
  const [sent, setSent] = useState<SentCode>();
  const current = user && shownContact(user, channel);

  function finish(changed: Me): void {
    dispatch(userLoaded(changed));
    toast(words[channel].saved);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={current ? words[channel].change : words[channel].add} scroll>
      {sent ? (
        <CodeStep
          purpose="contact"
          sent={sent}
          onResent={setSent}
          onChangeContact={() => setSent(undefined)}
          onVerified={finish}
        />
      ) : (
        <ContactStep purpose="contact" channel={channel} typed={typed} onTyped={setTyped} onSent={setSent} />
      )}
      {current ? <Notice message={words.replaces(current)} /> : null}
    </Screen>
  );
}
