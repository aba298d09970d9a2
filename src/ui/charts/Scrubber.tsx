import { type ReactNode, useRef } from "react";
import { type GestureResponderEvent, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { clampValue } from "@/series/numbers";
import { layout } from "../layout";
import { useLayoutSize } from "../useLayoutSize";

interface ScrubberProps {
  /** The chart's summary for a screen reader. */
  label: string;
  itemCount: number;
  /** Receives the index of the item under the finger, and null when the finger lifts. */
  onScrub: (index: number | null) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A chart's touch surface, divided into `itemCount` equal columns. */
export function Scrubber({ label, itemCount, onScrub, style, children }: ScrubberProps) {
  const [size, handleLayout] = useLayoutSize();
  const leftEdgeX = useRef(0);
  const selectItemAt = (offsetX: number) => {
    if (size) onScrub(clampValue(Math.floor((offsetX / size.width) * itemCount), 0, itemCount - 1));
  };
  // During a move, Android gives `locationX` relative to whichever view is under the finger.
  const handleGrant = ({ nativeEvent: { pageX, locationX } }: GestureResponderEvent) => {
    leftEdgeX.current = pageX - locationX;
    selectItemAt(locationX);
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={({ nativeEvent }) => selectItemAt(nativeEvent.pageX - leftEdgeX.current)}
      onResponderRelease={() => onScrub(null)}
      onResponderTerminate={() => onScrub(null)}
      style={style}
    >
      <View style={[StyleSheet.absoluteFill, layout.ignoreTouches]}>{children}</View>
    </View>
  );
}
