import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface ViewSize {
  width: number;
  height: number;
}

/** Returns a view's size, which is null until it has one, and the `onLayout` handler that measures it. */
export function useViewSize(): [ViewSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<ViewSize | null>(null);
  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can report an empty frame.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size.height) setSize({ width, height });
  }
  return [size, handleLayout];
}
