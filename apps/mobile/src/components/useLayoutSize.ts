// A view's size, once it has been laid out.
import type { Size } from '@mistake-journal/shared';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export function useLayoutSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // On the web a covered screen measures nothing; its last size is the one that it will have again.
    if (!width || !height) return;
    setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, onLayout];
}
