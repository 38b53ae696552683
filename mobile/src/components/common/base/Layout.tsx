import { Children, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import { layout, type Space } from '../../../theme';
import { cachedStyle, FILL } from './cachedStyle';

const positions = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
  between: 'space-between',
} as const;

export interface StackProps extends ViewProps {
  ref?: Ref<View>;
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

const flows = {
  column: undefined,
  row: { flexDirection: 'row' },
  fromLeft: { flexDirection: 'row-reverse' },
} as const;
type Flow = keyof typeof flows;

const stackStyle = cachedStyle(
  (
    flow: Flow,
    wrap?: boolean,
    gap?: Space,
    padX?: Space,
    padY?: Space,
    align?: StackProps['align'],
    justify?: StackProps['justify'],
    flex?: boolean,
  ) => ({
    ...flows[flow],
    ...(flex && FILL),
    flexWrap: wrap ? 'wrap' : undefined,
    gap: gap || undefined,
    paddingInline: padX || undefined,
    paddingBlock: padY || undefined,
    alignItems: align && positions[align],
    justifyContent: justify && positions[justify],
  }),
);

function stack(flow: Flow, props: Omit<RowProps, 'ltr'>): ReactElement {
  const { wrap, gap, pad, padX = pad, padY = pad, align, justify, flex, style, ...rest } = props;
  const own = stackStyle(flow, wrap, gap, padX, padY, align, justify, flex);
  return <View {...rest} style={style ? [own, style] : own} />;
}

export function Column(props: StackProps): ReactElement {
  return stack('column', props);
}

export function Row({ ltr, align = 'center', ...rest }: RowProps): ReactElement {
  return stack(ltr ? 'fromLeft' : 'row', { align, ...rest });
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

export const Divider = styled(View)`
  height: 1px;
  align-self: stretch;
  background-color: ${({ theme }) => theme.colors.border};
`;

export const Spacer = styled(View)`
  flex: 1;
`;
