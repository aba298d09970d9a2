import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/ui/layout";
import { SegmentedControl, type SegmentedControlProps } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";

interface SettingRowProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

/** A label with its control beside it, or below it when the label is long. */
export function SettingRow({ label, hint, children }: SettingRowProps) {
  return (
    <View style={[layout.spread, styles.row]}>
      <View style={styles.label}>
        <Text variant="rowTitle">{label}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </View>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

export function ChoiceRow<Value extends string>({ hint, ...props }: SegmentedControlProps<Value> & { hint?: string }) {
  return (
    <SettingRow label={props.label} hint={hint}>
      <SegmentedControl {...props} />
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.xs },
  label: { flexGrow: 1000, flexShrink: 1 },
  control: { flexGrow: 1, flexBasis: 196 },
});
