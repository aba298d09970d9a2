import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useTheme } from "./theme";
import { type ColorName, TYPOGRAPHY } from "./tokens";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  tone?: ColorName;
  /** A band colour; overrides `tone`. */
  color?: string;
}

const SECONDARY_VARIANTS: readonly string[] = ["caption", "axis", "sectionLabel"];

export function Text({ variant = "body", tone, color, style, ...props }: TextProps) {
  const { colors, allowFontScaling } = useTheme();
  const defaultTone = SECONDARY_VARIANTS.includes(variant) ? "textSecondary" : "text";
  return (
    <NativeText
      allowFontScaling={allowFontScaling}
      style={[TYPOGRAPHY[variant], { color: color ?? colors[tone ?? defaultTone] }, style]}
      {...props}
    />
  );
}
