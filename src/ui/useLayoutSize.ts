import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, null until it is laid out, and the `onLayout` handler to give that view. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, handleLayout];
}
