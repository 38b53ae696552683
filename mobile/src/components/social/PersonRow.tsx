import { nameOrUnnamed, type UserSummary } from '@pargar/contract';
import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import type { Tone } from '../../theme';
import { Card, Column, Row, Tap, Text } from '../common';
import { PersonAvatar } from './PersonAvatar';

interface Props {
  person: UserSummary;
  /** A line under the name, and its colour. */
  note?: string | null;
  tone?: Tone;
  /** A control at the end. */
  children?: ReactNode;
}

/** A face and a name that open the person's profile. */
export function PersonLine({ person, note, tone = 'muted', children }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row gap={8}>
      <Tap style={{ flex: 1 }} onPress={() => navigation.navigate('Profile', { id: person.id })}>
        <Row gap={10}>
          <PersonAvatar person={person} size={42} />
          <Column flex>
            <Text variant="strong" numberOfLines={2}>
              {nameOrUnnamed(person.displayName)}
            </Text>
            {note ? (
              <Text variant="caption" tone={tone} numberOfLines={1}>
                {note}
              </Text>
            ) : null}
          </Column>
        </Row>
      </Tap>
      {children}
    </Row>
  );
}

export function PersonRow(props: Props): ReactElement {
  return (
    <Card pad={10}>
      <PersonLine {...props} />
    </Card>
  );
}
