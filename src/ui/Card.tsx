import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "./theme";
import { RADII, SHADOWS, SPACING } from "./tokens";

interface CardProps extends ViewProps {
  /** Omits the shadow, which a sheet's scroll area would cut off. */
  isFlat?: boolean;
}

export function Card({ isFlat, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, !isFlat && styles.raised, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  raised: { boxShadow: SHADOWS.card },
}));
