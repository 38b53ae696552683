import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { layout } from '../../../theme';
import { Column } from '../base/Layout';
import { useMeasured } from './useMeasured';
import { useScreenFocused } from './useScreenFocused';

/** Hears how tall the footer in front is, so that a toast covers none of its buttons. */
export const OnFooterHeight = createContext<((height: number) => void) | null>(null);

export function Footer({ children }: { children: ReactNode }): ReactElement {
  const report = useContext(OnFooterHeight);
  const focused = useScreenFocused();
  const [height, measure] = useMeasured('height');
  useEffect(() => {
    if (!focused || !report) return undefined;
    report(height);
    return () => report(0);
  }, [focused, report, height]);
  return (
    <FooterBar gap={8} padX={layout.gutter} padY={12} onLayout={measure}>
      {children}
    </FooterBar>
  );
}

export const FooterBar = styled(Column)`
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
`;
