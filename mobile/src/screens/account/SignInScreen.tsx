import { accountRoutes } from '@pargar/contract';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { CodeStep } from '../../components/account/CodeStep';
import { ContactStep } from '../../components/account/ContactStep';
import { NameStep } from '../../components/account/NameStep';
import type { Channel, SentCode } from '../../components/account/useCodeRequest';
import {
  Column,
  ErrorState,
  IconButton,
  Logo,
  Row,
  Screen,
  Spinner,
  Text,
  useKeyboardOpen,
} from '../../components/common';
import { useRead } from '../../hooks/useRead';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { kitStrings } from '../../strings/kit';
import { signInStrings } from '../../strings/signIn';
import { ThemeScope } from '../../theme';

/** Closing it, signed in or not, is what resumes or drops the action that asked for a sign-in. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { session } = useServices();
  const user = useUser();
  const config = useRead(accountRoutes.config, {});
  const keyboardOpen = useKeyboardOpen();
  const [preferred, setPreferred] = useState<Channel>('phone');
  const [typed, setTyped] = useState({ phone: '', email: '' });
  const [sent, setSent] = useState<SentCode>();
  const [naming, setNaming] = useState(user?.displayName === '');
  // A 401 while naming drops the token and prompts, which must bring the first step back.
  const hasToken = useSyncExternalStore(session.onPrompt, session.token) !== null;

  // A reply may arrive after the user has closed the screen.
  function close(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function askName(): void {
    setSent(undefined);
    setNaming(true);
  }

  function step(): ReactElement {
    if (naming && hasToken) return <NameStep onDone={close} />;
    if (sent) {
      return (
        <CodeStep
          purpose="signIn"
          sent={sent}
          onResent={setSent}
          onChangeContact={() => setSent(undefined)}
          onVerified={({ displayName }) => (displayName === '' ? askName() : close())}
        />
      );
    }
    if (config.status === 'loading') return <Spinner large />;
    if (!config.data)
      return <ErrorState message={config.error} offline={config.offline} onRetry={config.refresh} />;
    const channel = config.data.sms ? preferred : 'email';
    return (
      <ContactStep
        key={channel}
        purpose="signIn"
        channel={channel}
        typed={typed[channel]}
        onTyped={(text) => setTyped({ ...typed, [channel]: text })}
        onSwitch={config.data.sms ? setPreferred : undefined}
        onSent={setSent}
      />
    );
  }

  return (
    <ThemeScope palette="signIn">
      <Screen
        gradient="signIn"
        scroll
        pad={24}
        gap={32}
        header={
          <Row padX={12} padY={6}>
            <IconButton icon="close" tone="text" label={kitStrings.close} onPress={close} />
          </Row>
        }
      >
        {/* Makes way for the keyboard, so that the field and its button both stay in view. */}
        {!keyboardOpen && (
          <Column align="center" gap={6}>
            <Logo size={80} />
            <Column align="center">
              <Text variant="figure">{kitStrings.appName}</Text>
              <Text tone="muted">{signInStrings.tagline}</Text>
            </Column>
          </Column>
        )}
        {step()}
      </Screen>
    </ThemeScope>
  );
}
