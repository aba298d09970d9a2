import { View } from "react-native";
import { Icon, type IconName } from "@/ui/Icon";
import { layout } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { createThemedStyles } from "@/ui/theme";
import { RADII, SIZES, SPACING } from "@/ui/tokens";
import { Touchable } from "@/ui/Touchable";

interface FormatOptionProps {
  icon: IconName;
  title: string;
  hint: string;
  isSelected: boolean;
  onPress: () => void;
}

export function FormatOption({ icon, title, hint, isSelected, onPress }: FormatOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={title}
      accessibilityHint={hint}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={[layout.centered, styles.badge]}>
        <Icon name={icon} tone="accent" />
      </View>
      <View style={layout.fill}>
        <Text variant="button">{title}</Text>
        <Text variant="caption">{hint}</Text>
      </View>
      <Icon name={isSelected ? "checked" : "unchecked"} tone={isSelected ? "accent" : "outline"} size={24} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  badge: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentContainer,
  },
}));
