import { type ReactNode, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { layout } from "./layout";
import { Text } from "./Text";
import { createThemedStyles, useTheme } from "./theme";
import { RADII, SIZES, SPACING, TYPOGRAPHY } from "./tokens";
import { useAnnouncement } from "./useAnnouncement";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  error?: string;
  /** Shown opposite the label. */
  accessory?: ReactNode;
}

export function TextField({ label, error, accessory, ...props }: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error ?? null);
  return (
    <View style={layout.tightStack}>
      <View style={[styles.field, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <View style={layout.spread}>
          <Text variant="captionBold" tone="textSecondary" aria-hidden style={layout.shrink}>
            {label}
          </Text>
          {accessory}
        </View>
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
      </View>
      {error !== undefined && (
        <Text variant="captionBold" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 64, maxHeight: 132, paddingVertical: SPACING.sm, textAlignVertical: "top" },
}));
