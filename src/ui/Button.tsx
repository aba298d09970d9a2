import { ActivityIndicator, StyleSheet } from "react-native";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { type ColorName, RADII, SIZES, SPACING } from "./tokens";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { fill: "accent", content: "onAccent" },
  tonal: { fill: "accentContainer", content: "accent" },
  danger: { fill: "danger", content: "onAccent" },
  outline: { border: "outline", content: "text" },
  plain: { content: "accent" },
} as const;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({ label, variant = "primary", icon, isCompact, isBusy, onPress, style, ...props }: ButtonProps) {
  const { colors } = useTheme();
  const { fill, border, content }: { fill?: ColorName; border?: ColorName; content: ColorName } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        !isCompact && styles.regular,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} tone={content} size={isCompact ? SIZES.smallIcon : SIZES.icon} />}
      <Text variant={isCompact ? "control" : "button"} tone={content} style={[layout.shrink, layout.centeredText]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  regular: { minHeight: SIZES.button },
});
