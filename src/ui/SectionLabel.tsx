import { StyleSheet } from "react-native";
import { Text } from "./Text";
import { SPACING } from "./tokens";

/** The heading above a group of cards or rows. */
export function SectionLabel({ children }: { children: string }) {
  return (
    <Text variant="sectionLabel" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { marginTop: SPACING.sm, marginHorizontal: SPACING.xs } });
