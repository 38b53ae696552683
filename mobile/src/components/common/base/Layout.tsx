import { Children, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import { layout, type Space } from '../../../theme';

const positions = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
  between: 'space-between',
};

export interface StackProps extends ViewProps {
  gap?: Space;
  pad?: Space;
  padX?: Space;
  padY?: Space;
  align?: 'start' | 'center' | 'end' | 'stretch' | 'baseline';
  justify?: 'start' | 'center' | 'end' | 'between';
  /** Takes the free space of its parent. */
  flex?: boolean;
}

export interface RowProps extends StackProps {
  wrap?: boolean;
  /** Lays the children out from the left, as in a formula. */
  ltr?: boolean;
}

function stack(flow: string, props: StackProps): ReactElement {
  const { gap, pad, padX = pad, padY = pad, align, justify, flex, ...rest } = props;
  const rules = [
    flow,
    gap && `gap: ${gap}px;`,
    padX && `padding-inline: ${padX}px;`,
    padY && `padding-block: ${padY}px;`,
    align && `align-items: ${positions[align]};`,
    justify && `justify-content: ${positions[justify]};`,
    flex && 'flex: 1;',
  ];
  return <Box {...rest} $rules={rules.filter(Boolean).join('')} />;
}

export function Column(props: StackProps): ReactElement {
  return stack('', props);
}

export function Row({ wrap, ltr, align = 'center', ...rest }: RowProps): ReactElement {
  return stack(`flex-direction: ${ltr ? 'row-reverse' : 'row'};${wrap ? 'flex-wrap: wrap;' : ''}`, {
    align,
    ...rest,
  });
}

/** Splits items into rows of `size`, for grids: a wrapping or multi-column list would start on the left. */
export function inRows<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, row) =>
    items.slice(row * size, (row + 1) * size),
  );
}

interface GridProps {
  columns?: number;
  gap?: Space;
  children: ReactNode;
}

/** Equal columns; a short last row keeps its cells' width. */
export function Grid({ columns = 2, gap = 10, children }: GridProps): ReactElement {
  return (
    <Column gap={gap}>
      {inRows(Children.toArray(children), columns).map((cells, row) => (
        <Row key={row} gap={gap} align="stretch">
          {Array.from({ length: columns }, (_, column) => (
            <Column key={column} flex>
              {cells[column]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

interface RailProps {
  gap?: Space;
  /** The padding of the parent, through which the rail scrolls to the screen's edge. */
  bleed?: Space;
  children: ReactNode;
}

/** A short row that scrolls sideways. */
export function Rail({ gap = 12, bleed = layout.gutter, children }: RailProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginInline: -bleed }}
      contentContainerStyle={{ gap, paddingInline: bleed, flexGrow: 1 }}
    >
      {children}
    </ScrollView>
  );
}

const Box = styled(View)<{ $rules: string }>`
  ${({ $rules }) => $rules}
`;

export const Divider = styled(View)`
  height: 1px;
  align-self: stretch;
  background-color: ${({ theme }) => theme.colors.border};
`;

export const Spacer = styled(View)`
  flex: 1;
`;
