import { useState } from 'react';

/** Returns a view's size, which is `initialSize` until its first layout, and its `onLayout`. */
export function useMeasuredSize(initialSize) {
  const [size, setSize] = useState(initialSize);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A view on a hidden screen reports a width of 0.
    if (width > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return [size, handleLayout];
}
