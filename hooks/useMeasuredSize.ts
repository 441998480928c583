import { useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';

interface MeasuredSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Returns the size of the window until the view that receives `onLayout` has been laid out. */
export function useMeasuredSize(): MeasuredSize {
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(() => Dimensions.get('window'));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden view reports a zero size. Keeping the last size keeps its content mounted.
    if (layout.width > 0) {
      setSize(layout);
    }
  }

  return { width, height, onLayout: handleLayout };
}
