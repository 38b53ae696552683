import { steelOutline, type SteelSection } from '@pargar/calculators';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

/** Where a section's box begins in an Svg, and the points to a millimetre. */
export interface Placement {
  x: number;
  y: number;
  scale: number;
}

export function outlinePath(section: SteelSection, { x, y, scale }: Placement): string {
  const points = steelOutline(section).map(
    ([across, down]) => `${(x + across * scale).toFixed(2)} ${(y + down * scale).toFixed(2)}`,
  );
  return `M${points.join('L')}Z`;
}

/** The bare section, at `scale` points to a millimetre. */
export function SectionShape({ section, scale }: { section: SteelSection; scale: number }): ReactElement {
  const { text: color } = useTheme().hues.blue;
  return (
    <Svg aria-hidden width={section.b * scale + 2} height={section.h * scale + 2}>
      <Path d={outlinePath(section, { x: 1, y: 1, scale })} fill={color} stroke={color} strokeWidth={0.6} />
    </Svg>
  );
}
