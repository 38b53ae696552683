import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import type { Hue } from '../../../theme';
import { IconTile, type IconName } from '../base/Icon';
import { Column, Row } from '../base/Layout';
import { unbroken, withLastNumber } from '../base/lineBreaks';
import { Text } from '../base/Text';
import { useCramped } from '../frame/room';
import { Tag, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Picture } from './Picture';

type Absent = null | undefined | false;

/**
 * Joins the facts that are present with a bar, since a dot would be read as a Persian zero. The direction mark
 * keeps Latin facts in order.
 */
export function joinFacts(facts: readonly (string | Absent)[]): string {
  return facts.flatMap((fact) => (fact ? [unbroken(fact)] : [])).join('\u200f  |  ');
}

export interface ListCardProps {
  title: string;
  /** One grey line under the title. */
  facts?: readonly (string | Absent)[];
  icon?: IconName;
  hue?: Hue;
  /** A thumbnail in place of the small icon tile; `null` gives the icon at a thumbnail's size. */
  picture?: string | null;
  /** Replaces the icon tile, with an Avatar for instance. */
  leading?: ReactNode;
  tags?: readonly (string | BadgeProps | Absent)[];
  /** Blue, on the last line: a price or pay. */
  highlight?: string;
  /** Grey, on the last line: usually a time. */
  note?: string;
  /** An IconButton, kept outside the card's own touch area. */
  action?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

export function ListCard(props: ListCardProps): ReactElement {
  const { title, icon, hue, picture, leading, highlight, note, action, onPress, children } = props;
  const facts = joinFacts(props.facts ?? []);
  const tags = (props.tags ?? []).flatMap((tag) =>
    tag ? [typeof tag === 'string' ? { label: tag } : tag] : [],
  );
  const tile =
    picture === undefined ? (
      icon && <IconTile icon={icon} hue={hue} size={44} />
    ) : (
      <Picture uri={picture} icon={icon} hue={hue} width={68} />
    );
  // Beside the tile, an amount would break in two.
  const detailsBelow = useCramped() && Boolean(highlight);
  const noteText = note ? (
    <Text variant="caption" tone="muted">
      {note}
    </Text>
  ) : null;
  const details = (
    <>
      {tags.length > 0 && (
        <Row gap={6} wrap>
          {tags.map((tag, index) => (
            <Tag key={index} {...tag} />
          ))}
        </Row>
      )}
      {children}
      {highlight ? (
        <Row gap={8}>
          <Text variant="label" weight="bold" tone="blue" flex>
            {highlight}
          </Text>
          {noteText}
        </Row>
      ) : (
        noteText
      )}
    </>
  );
  return (
    <View>
      <Card pad={12} onPress={onPress}>
        <Row gap={12} align="start">
          {leading ?? tile}
          <Lines flex gap={6} justify="center">
            <Heading $besideAction={Boolean(action)}>
              <Text variant="strong" numberOfLines={2}>
                {withLastNumber(title)}
              </Text>
              {facts ? (
                <Text variant="caption" tone="muted" numberOfLines={2}>
                  {facts}
                </Text>
              ) : null}
            </Heading>
            {!detailsBelow && details}
          </Lines>
        </Row>
        {detailsBelow && details}
      </Card>
      {action ? <Corner>{action}</Corner> : null}
    </View>
  );
}

const Lines = styled(Column)`
  align-self: stretch;
`;

const Heading = styled(View)<{ $besideAction: boolean }>`
  padding-inline-end: ${({ $besideAction }) => ($besideAction ? 36 : 0)}px;
`;

const Corner = styled(View)`
  position: absolute;
  top: 5px;
  inset-inline-end: 5px;
`;
