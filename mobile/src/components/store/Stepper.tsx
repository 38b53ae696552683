import type { SoldItem } from '@pargar/contract';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { useAppDispatch } from '../../hooks/useStore';
import { lineSet } from '../../store/slices/cart';
import { cartStrings as words } from '../../strings/store';
import { radius } from '../../theme';
import { IconButton, Row, Text, vibrate } from '../common';

/** Changes a line of the cart. Going below one removes it. */
export function Stepper({ line, most }: { line: SoldItem; most: number }): ReactElement {
  const dispatch = useAppDispatch();
  const { title, qty } = line;
  function step(by: number): void {
    vibrate('select');
    dispatch(lineSet({ ...line, qty: qty + by }));
  }
  return (
    <Track justify="between">
      <IconButton
        icon="add"
        tone="blue"
        label={words.moreOf(title)}
        disabled={qty >= most}
        onPress={() => step(1)}
      />
      <Text weight="bold" tone="blue" aria-live="polite">
        {qty}
      </Text>
      <IconButton
        icon={qty > 1 ? 'remove' : 'trash-outline'}
        tone="blue"
        label={qty > 1 ? words.fewerOf(title) : words.removeOf(title)}
        onPress={() => step(-1)}
      />
    </Track>
  );
}

const Track = styled(Row)`
  border-radius: ${radius.tile}px;
  background-color: ${({ theme }) => theme.hues.blue.tint};
`;
