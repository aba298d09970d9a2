import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import type { BandColors } from "./tokens";

/** Fills its parent. The gradient ends at `endFraction` of the height. */
export function BandGradient({ band, endFraction = 1 }: { band: BandColors; endFraction?: number }) {
  return (
    <LinearGradient
      colors={[band.gradientTop, band.gradientBottom]}
      locations={[0, endFraction]}
      style={StyleSheet.absoluteFill}
    />
  );
}
