import { accountRoutes, limits, type Me } from '@pargar/contract';
import { useRef, useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import { isUnanswered } from '../../services/failure';
import { describeFailure } from '../../strings/errors';
import { signInStrings } from '../../strings/signIn';
import { Button, CodeField, LINK_PADDING, Row, Text, vibrate, type InputHandle } from '../common';
import { SignInStep } from './SignInStep';
import { useCodeRequest, type CodePurpose, type SentCode } from './useCodeRequest';
import { useSecondsUntil } from './useSecondsUntil';

const routes = { signIn: accountRoutes.verifyCode, contact: accountRoutes.verifyContact };

interface CodeStepProps {
  purpose: CodePurpose;
  sent: SentCode;
  onResent: (sent: SentCode) => void;
  onChangeContact: () => void;
  onVerified: (user: Me) => void;
}

export function CodeStep(props: CodeStepProps): ReactElement {
  const { purpose, sent, onResent, onChangeContact, onVerified } = props;
  const words = { ...signInStrings.code, ...signInStrings.purposes[purpose] };
  const { channel, address } = sent;
  const { session } = useServices();
  const verify = useWrite(routes[purpose], { inlineError: true, refetch: false });
  const request = useCodeRequest(purpose, channel, words.resent);
  const wait = useSecondsUntil(sent.resendAt);
  const box = useRef<InputHandle>(null);
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();
  const [keeping, setKeeping] = useState(false);

  async function submit(typed: string): Promise<void> {
    const outcome = await verify.send({ body: { [channel]: address, code: typed } });
    if (!outcome.ok) {
      if (outcome.failure.code === 'cancelled') return;
      vibrate('error');
      setProblem(describeFailure(outcome.failure));
      // A code that the server never judged may well be right.
      if (!isUnanswered(outcome.failure)) setCode('');
      box.current?.focus();
      return;
    }
    const { reply } = outcome;
    if (!('token' in reply)) return onVerified(reply);
    setKeeping(true);
    await session.begin(reply).then(
      () => onVerified(reply.user),
      () => {
        setKeeping(false);
        setProblem(words.notKept);
      },
    );
  }

  function type(next: string): void {
    setCode(next);
    setProblem(undefined);
  }

  async function resend(): Promise<void> {
    type('');
    const again = await request.send(address);
    if (again) onResent(again);
    box.current?.focus();
  }

  return (
    <SignInStep title={words.title} subtitle={signInStrings[channel].sentTo(address)}>
      <CodeField
        ref={box}
        label={words.label}
        hideLabel
        autoFocus
        length={limits.codeLength}
        value={code}
        onChange={type}
        onComplete={submit}
        error={problem ?? (code ? undefined : request.error)}
      />
      <Button
        label={words.submit}
        gradient={purpose === 'signIn' ? 'violet' : undefined}
        {...verify.button}
        loading={verify.pending || keeping}
        disabled={code.length < limits.codeLength}
        onPress={() => submit(code)}
      />
      <Row justify="between" wrap style={{ marginInline: -LINK_PADDING }}>
        <Button variant="link" label={signInStrings[channel].change} onPress={onChangeContact} />
        {wait > 0 ? (
          <Text variant="secondary" tone="muted" style={{ paddingInline: LINK_PADDING }}>
            {words.resendIn(wait)}
          </Text>
        ) : (
          <Button variant="link" label={words.resend} loading={request.pending} onPress={resend} />
        )}
      </Row>
    </SignInStep>
  );
}
