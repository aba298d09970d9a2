import { StyleSheet } from "react-native";
import { Text } from "./Text";
import { FONT_FAMILIES } from "./tokens";

const SUFFIX_SCALE = 0.42;
/** Nunito's own line is 1.36 em, and iOS cuts the top of the digits in a shorter one. Margins trim it instead. */
const LINE_HEIGHT_EM = 1.364;
const TRIM_EM = 0.18;

interface LargeNumberProps {
  text: string;
  size: number;
  /** The number of trailing characters to set small, such as 2 for the decimal of a level. */
  suffixLength?: number;
  color?: string;
}

/** A light numeral that is about `size` points high. */
export function LargeNumber({ text, size, suffixLength = 0, color }: LargeNumberProps) {
  const splitIndex = text.length - suffixLength;
  const lineHeight = size * LINE_HEIGHT_EM;
  return (
    <Text
      allowFontScaling={false}
      color={color}
      style={[styles.number, { fontSize: size, lineHeight, height: lineHeight, marginVertical: -size * TRIM_EM }]}
    >
      {text.slice(0, splitIndex)}
      {suffixLength > 0 && (
        <Text
          allowFontScaling={false}
          color={color}
          style={[styles.number, { fontSize: size * SUFFIX_SCALE, lineHeight }]}
        >
          {text.slice(splitIndex)}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ number: { fontFamily: FONT_FAMILIES.extraLight, pointerEvents: "none" } });
