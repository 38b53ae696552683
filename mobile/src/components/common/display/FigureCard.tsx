import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { styled } from 'styled-components/native';
import { layout, radius, typeScale, type GradientName } from '../../../theme';
import { Gradient } from '../base/Gradient';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import type { Action } from '../controls/Button';

/** A generous mean advance of the heavy face, as a share of its size. */
const LETTER_WIDTH = 0.56;
const SMALLEST_FIGURE = 18;
const PADDING = 16;

export interface FigureCardProps {
  label: string;
  value: string;
  unit?: string;
  hint?: string;
  /** A formula or a Latin unit: left to right, and centred. */
  ltr?: boolean;
  gradient?: GradientName;
  action?: Action;
  children?: ReactNode;
}

export function FigureCard(props: FigureCardProps): ReactElement {
  const { label, value, unit = '', hint, ltr, gradient = 'figure', action, children } = props;
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 2 * (layout.gutter + PADDING));
  const room = width / window.fontScale / LETTER_WIDTH - (unit ? unit.length + 1 : 0) * typeScale.row.size;
  const lines = value.split('\n');
  const fontSize = Math.max(
    SMALLEST_FIGURE,
    Math.min(typeScale.figure.size, Math.floor(room / Math.max(...lines.map(({ length }) => length)))),
  );
  return (
    <Panel name={gradient}>
      <View accessible aria-live="polite" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Text variant="label" tone="onFill">
          {label}
        </Text>
        {lines.map((line, index) => (
          <Text
            key={index}
            variant="figure"
            tone="onFill"
            ltr={ltr}
            align={ltr ? 'center' : 'start'}
            style={{ fontSize, lineHeight: Math.round(fontSize * 1.6) }}
          >
            {line}
            {unit && index === lines.length - 1 ? <Text variant="row">{` ${unit}`}</Text> : null}
          </Text>
        ))}
        {hint ? (
          <Text variant="label" tone="onFill">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
      {action && (
        <Link onPress={action.onPress}>
          <Row gap={6}>
            {action.icon && <Icon name={action.icon} size={15} tone="onFill" />}
            <Text variant="label" tone="onFill">
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={14} tone="onFill" />
          </Row>
        </Link>
      )}
    </Panel>
  );
}

const Panel = styled(Gradient)`
  padding-inline: ${PADDING}px;
  padding-block: 14px;
  border-radius: ${radius.card}px;
`;

const Link = styled(Tap)`
  margin-top: -6px;
  margin-bottom: -10px;
`;
