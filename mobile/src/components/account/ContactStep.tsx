import { email, phone } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { signInStrings } from '../../strings/signIn';
import { formResolver } from '../../utils/formResolver';
import { Button, Column, Divider, Form, Notice, Row, Text } from '../common';
import { SignInStep } from './SignInStep';
import { useCodeRequest, type Channel, type CodePurpose, type SentCode } from './useCodeRequest';

const channels = {
  phone: { schema: z.object({ address: phone }), input: 'tel', icon: 'call-outline', other: 'email' },
  email: { schema: z.object({ address: email }), input: 'email', icon: 'mail-outline', other: 'phone' },
} as const;

interface ContactStepProps {
  purpose: CodePurpose;
  channel: Channel;
  typed: string;
  /** Hands the text back, so that it is still there after a visit to another step. */
  onTyped: (text: string) => void;
  /** Left out when the server has only this channel. */
  onSwitch?: (channel: Channel) => void;
  onSent: (sent: SentCode) => void;
}

export function ContactStep(props: ContactStepProps): ReactElement {
  const { purpose, channel, typed, onTyped, onSwitch, onSent } = props;
  const { ask, sendCode } = signInStrings.purposes[purpose];
  const { schema, input, other } = channels[channel];
  const { label, placeholder, hint } = signInStrings[channel];
  const request = useCodeRequest(purpose, channel);
  const form = useForm({ defaultValues: { address: typed }, resolver: formResolver(schema) });
  const keepTyped = (): void => onTyped(form.getValues('address') ?? '');

  const submit = form.handleSubmit(async ({ address }) => {
    keepTyped();
    const sent = await request.send(address);
    if (sent) onSent(sent);
  });

  return (
    <SignInStep title={ask}>
      <Form.Text
        control={form.control}
        name="address"
        {...{ label, placeholder, hint }}
        ltr
        inputMode={input}
        autoComplete={input}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      {request.error ? <Notice hue="red" message={request.error} /> : null}
      <Button
        label={sendCode}
        gradient={purpose === 'signIn' ? 'violet' : undefined}
        {...request.button}
        onPress={submit}
      />
      {onSwitch && (
        <>
          <Row gap={12}>
            <Column flex>
              <Divider />
            </Column>
            <Text variant="caption" tone="muted">
              {signInStrings.or}
            </Text>
            <Column flex>
              <Divider />
            </Column>
          </Row>
          <Button
            label={signInStrings[other].use}
            icon={channels[other].icon}
            variant="secondary"
            disabled={request.pending}
            onPress={() => {
              keepTyped();
              onSwitch(other);
            }}
          />
        </>
      )}
    </SignInStep>
  );
}
