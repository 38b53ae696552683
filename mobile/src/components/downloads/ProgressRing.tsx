import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useAppSelector } from '../../hooks/useStore';
import { selectReceivedBytes } from '../../store/slices/downloadProgress';
import type { Download } from '../../store/slices/downloads';
import { useTheme } from '../../theme';
import { Tap } from '../common';

const RING = { cx: 17, cy: 17, r: 15, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface Props {
  download: Download;
  label: string;
  onPress: () => void;
}

/** A stop button, with the download's progress around it. */
export function ProgressRing({ download, label, onPress }: Props): ReactElement {
  const fraction = useAppSelector((state) => selectReceivedBytes(state, download.id) / download.bytes);
  const { blue } = useTheme().hues;
  return (
    <Tap aria-label={label} onPress={onPress} style={{ alignItems: 'center' }}>
      <Svg width={34} height={34}>
        <Circle {...RING} stroke={blue.border} />
        <Circle
          {...RING}
          stroke={blue.text}
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform="rotate(-90 17 17)"
        />
        <Rect x={12} y={12} width={10} height={10} rx={2} fill={blue.text} />
      </Svg>
    </Tap>
  );
}
