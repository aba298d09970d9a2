import { StyleSheet } from "react-native";
import { Text, type TextProps } from "./Text";
import { COMPACT_FONT_SCALE } from "./tokens";

/** One line in a column of fixed width. It shrinks instead of wrapping or being cut. */
export function FittedText({ style, ...props }: TextProps) {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[styles.fitted, style]}
      {...props}
    />
  );
}

// A fixed line height does not shrink with the font, so text that misses its height by a rounding error never fits.
const styles = StyleSheet.create({ fitted: { lineHeight: undefined, includeFontPadding: false } });
