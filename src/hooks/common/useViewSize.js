import { useCallback, useState } from 'react';

/** A view's size, or null until it has one. A covered screen measures as empty, which is ignored. */
export function useViewSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    if (width === 0 || height === 0) return;
    setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }, []);
  return { size, onLayout };
}
