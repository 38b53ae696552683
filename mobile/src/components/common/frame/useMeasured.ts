import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** One dimension of a view, and the `onLayout` that reports it. Zero until then. */
export function useMeasured(dimension: 'width' | 'height'): [number, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(0);
  return [size, (event) => setSize(Math.ceil(event.nativeEvent.layout[dimension]))];
}
