import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "./layout";
import { Text } from "./Text";
import { SPACING } from "./tokens";

interface ScreenTitleProps {
  title: string;
  subtitle: string;
  action?: ReactNode;
}

/** The head of a tab screen. */
export function ScreenTitle({ title, subtitle, action }: ScreenTitleProps) {
  return (
    <View style={[layout.row, styles.container]}>
      <View style={layout.fill}>
        <Text variant="screenTitle" role="heading">
          {title}
        </Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.md, paddingLeft: SPACING.xs },
  action: { maxWidth: "50%" },
});
