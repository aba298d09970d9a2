import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "./Button";
import { SPACING } from "./tokens";

type ButtonProps = ComponentProps<typeof Button>;

/** Two buttons side by side, or one above the other when their labels are long. */
export function ButtonPair({ secondary, primary }: { secondary: ButtonProps; primary: ButtonProps }) {
  return (
    <View style={styles.pair}>
      <Button variant="outline" style={styles.secondary} {...secondary} />
      <Button style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap-reverse", gap: SPACING.sm },
  secondary: { flexGrow: 2, flexShrink: 1 },
  primary: { flexGrow: 3, flexShrink: 1 },
});
