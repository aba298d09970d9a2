import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens";

/** The area that the graph and the spectrum take in turn. It shares the spare height with the readout. */
export const chartArea = StyleSheet.create({
  area: { flexGrow: 1.2, flexBasis: 36, marginTop: SPACING.xs, overflow: "hidden" },
});
