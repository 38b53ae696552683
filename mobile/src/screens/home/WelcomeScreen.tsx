import type { ReactElement } from 'react';
import { Button, Column, Logo, Row, Screen, Text } from '../../components/common';
import { OwnFieldForm, useOwnFieldDraft } from '../../components/home/OwnFieldForm';
import { useAppDispatch } from '../../hooks/useStore';
import { preferencesChanged } from '../../store/slices/preferences';
import { welcomeStrings as words } from '../../strings/home';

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
      <Row gap={14} padY={8}>
        <Logo size={64} />
        <Column flex>
          <Text role="heading" variant="title">
            {words.title}
          </Text>
          <Text variant="secondary" tone="muted">
            {words.intro}
          </Text>
        </Column>
      </Row>
      <OwnFieldForm {...form} />
    </Screen>
  );
}
