import { type SoldItem, totalOf } from '@pargar/contract';
import { formatToman } from '@pargar/persian';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { styled } from 'styled-components/native';
import { useAppSelector } from '../../hooks/useStore';
import { cartStrings as words } from '../../strings/store';
import { layout, radius, shadows } from '../../theme';
import { Column, Gradient, Icon, Row, Tap, Text } from '../common';
import { CartSheet } from './CartSheet';

/** The room that a list leaves under its last row for the floating bar. */
export const CART_BAR_SPACE = 92;

function Bar({ lines, floating }: { lines: SoldItem[]; floating: boolean }): ReactElement {
  const [open, setOpen] = useState(false);
  const count = words.count(lines.reduce((sum, { qty }) => sum + qty, 0));
  const total = formatToman(totalOf(lines));
  return (
    <>
      <Frame
        aria-label={`${words.open}: ${count}، ${total}`}
        style={floating && styles.floating}
        onPress={() => setOpen(true)}
      >
        <Gradient name="brand" style={StyleSheet.absoluteFill} />
        <Row gap={10} padX={12} padY={8}>
          <Tile>
            <Icon name="bag-handle-outline" size={22} tone="onFill" />
          </Tile>
          <Column flex>
            <Text variant="caption" tone="onFill">
              {count}
            </Text>
            <Text variant="row" tone="onFill">
              {total}
            </Text>
          </Column>
          <Text variant="label" weight="bold" tone="onFill">
            {words.open}
          </Text>
        </Row>
      </Frame>
      {open && <CartSheet onClose={() => setOpen(false)} />}
    </>
  );
}

/** Opens the cart. Nothing while it is empty. */
export function CartBar({ floating = false }: { floating?: boolean }): ReactElement | null {
  const lines = useAppSelector((state) => state.cart.lines);
  return lines.length > 0 ? <Bar lines={lines} floating={floating} /> : null;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    bottom: 12,
    insetInlineStart: layout.gutter,
    insetInlineEnd: layout.gutter,
    boxShadow: shadows.floating,
  },
});

const Frame = styled(Tap)`
  border-radius: ${radius.panel}px;
  overflow: hidden;
`;

const Tile = styled(View)`
  width: 40px;
  height: 40px;
  border-radius: ${radius.control}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.shade};
`;
