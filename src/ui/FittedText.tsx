import { Text, type TextProps } from "./Text";
import { COMPACT_FONT_SCALE } from "./tokens";

/** One line in a column of fixed width. It shrinks instead of wrapping or being cut. */
export function FittedText(props: TextProps) {
  return <Text numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={COMPACT_FONT_SCALE} {...props} />;
}
