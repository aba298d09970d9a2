import { StyleSheet, View, type ViewProps } from "react-native";
import { type BandColors, RADII } from "../tokens";

/** The pill behind a chart's label. The band's text colour lacks contrast on the graph's fill. */
export function LabelBacking({ band, style, ...props }: ViewProps & { band: BandColors }) {
  return <View style={[styles.backing, { backgroundColor: band.gradientBottom }, style]} {...props} />;
}

const styles = StyleSheet.create({ backing: { paddingHorizontal: 6, borderRadius: RADII.pill } });
