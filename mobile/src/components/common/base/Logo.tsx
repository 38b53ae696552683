import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { kitStrings } from '../../../strings/kit';
import { useTheme } from '../../../theme';
import { Gradient } from './Gradient';

/** The drafting compass that gives Pargar its name. */
export function Logo({ size = 34 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Gradient
      name="brand"
      direction="diagonal"
      accessible
      role="img"
      aria-label={kitStrings.appName}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <View>
        <Svg width={size} height={size} viewBox="0 0 80 80">
          <G fill="none" stroke={colors.onFill} strokeWidth={4.6} strokeLinecap="round">
            <Circle cx={40} cy={25} r={6.2} />
            <Path d="M40 13v5M37 31 23 67M43 31l14 36M20 48q20 14 40 0" />
          </G>
        </Svg>
      </View>
    </Gradient>
  );
}
