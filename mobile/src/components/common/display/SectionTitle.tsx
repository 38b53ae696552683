import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { layout } from '../../../theme';
import { Row } from '../base/Layout';
import { Text } from '../base/Text';
import { Button, LINK_PADDING, type Action } from '../controls/Button';

export function SectionTitle({ title, action }: { title: string; action?: Action }): ReactElement {
  return (
    <Line gap={12}>
      <Text role="heading" variant="label" weight="bold" tone="muted" flex>
        {title}
      </Text>
      {action && <Button {...action} variant="link" spokenLabel={`${action.label}: ${title}`} />}
    </Line>
  );
}

/** The action's touch area reaches into the gaps above and below. */
const Line = styled(Row)`
  min-height: ${layout.touch}px;
  margin-inline-end: -${LINK_PADDING}px;
  margin-top: -4px;
  margin-bottom: -10px;
`;
