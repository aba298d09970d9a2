import { createContext, use } from "react";
import type { ScrollViewProps } from "react-native";

/** Called while any view scrolls. Once a native scroll has taken over a touch, no touch event reports the finger. */
export const ScrollListenerContext = createContext<(() => void) | undefined>(undefined);

/** Returns the props that every scroll view and list must take. */
export function useScrollReporting(): Pick<ScrollViewProps, "onScroll" | "onScrollEndDrag"> {
  const listener = use(ScrollListenerContext);
  return { onScroll: listener, onScrollEndDrag: listener };
}
