import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { IconName } from "./Icon";
import { Illustration } from "./Illustration";
import { layout } from "./layout";
import { Text } from "./Text";
import { SPACING } from "./tokens";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** The illustration's share of the window height. */
  heightFraction?: number;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, heightFraction = 0.25, children }: EmptyStateProps) {
  const { height } = useWindowDimensions();
  return (
    <View style={[layout.centered, styles.container]}>
      <Illustration icon={icon} size={Math.min(220, Math.round(height * heightFraction))} />
      <Text variant="sheetTitle" role="heading" style={[layout.centeredText, styles.title]}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text tone="textSecondary" style={layout.centeredText}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  title: { marginTop: SPACING.md },
});
