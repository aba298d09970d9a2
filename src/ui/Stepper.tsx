import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "./IconButton";
import { SPACING } from "./tokens";

interface StepperProps {
  decreaseLabel: string;
  increaseLabel: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: -1 | 1) => void;
  /** The current value. */
  children: ReactNode;
}

export function Stepper(props: StepperProps) {
  const { decreaseLabel, increaseLabel, canDecrease, canIncrease, onStep, children } = props;
  return (
    <View style={styles.stepper}>
      <IconButton icon="minus" label={decreaseLabel} disabled={!canDecrease} onPress={() => onStep(-1)} />
      <View style={styles.value}>{children}</View>
      <IconButton icon="plus" label={increaseLabel} disabled={!canIncrease} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  value: { minWidth: 84, flexShrink: 1, alignItems: "center" },
});
