import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Button, Gradient, Logo, Row, Screen, Text } from '../../components/common';
import { OwnFieldForm, useOwnFieldDraft } from '../../components/home/OwnFieldForm';
import { useAppDispatch } from '../../hooks/useStore';
import { preferencesChanged } from '../../store/slices/preferences';
import { welcomeStrings as words } from '../../strings/home';
import { radius } from '../../theme';

/** The one question of a first launch. It needs no account and no network. */
export function WelcomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const form = useOwnFieldDraft();
  return (
    <Screen
      scroll
      footer={
        <Row gap={12}>
          <Button flex label={words.start} onPress={form.save} />
          <Button
            variant="secondary"
            label={words.skip}
            onPress={() => dispatch(preferencesChanged({ welcomed: true }))}
          />
        </Row>
      }
    >
      <Greeting name="signIn">
        <Row gap={12}>
          <Logo size={48} />
          <Text role="heading" variant="title" tone="onFill" flex>
            {words.title}
          </Text>
        </Row>
        <Text variant="secondary" tone="onFill">
          {words.intro}
        </Text>
      </Greeting>
      <OwnFieldForm {...form} />
    </Screen>
  );
}

const Greeting = styled(Gradient)`
  gap: 8px;
  padding: 16px;
  border-radius: ${radius.panel}px;
`;
