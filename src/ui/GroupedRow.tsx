import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "./theme";
import { RADII, SPACING } from "./tokens";

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card, for a virtualised list in which rows cannot share a parent. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { overflow: "hidden", backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: {
    position: "absolute",
    bottom: 0,
    left: SPACING.lg,
    right: SPACING.lg,
    height: 1,
    backgroundColor: colors.border,
  },
}));
