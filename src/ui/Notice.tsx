import { View } from "react-native";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { RADII, SPACING } from "./tokens";
import { useAnnouncement } from "./useAnnouncement";

interface NoticeProps {
  message: string;
  kind?: "error" | "info";
  action?: { label: string; onPress: () => void };
}

/** A message that stays beside what it concerns. */
export function Notice({ message, kind = "error", action }: NoticeProps) {
  const styles = useStyles();
  const isError = kind === "error";
  const tone = isError ? "danger" : "text";
  useAnnouncement(message);
  return (
    <View style={[styles.notice, isError && styles.error]}>
      <Icon name={isError ? "warning" : "info"} tone={tone} />
      <Text variant="captionBold" tone={tone} role="alert" style={[layout.fill, styles.message]}>
        {message}
      </Text>
      {action && <Button {...action} variant="plain" isCompact style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  error: { backgroundColor: colors.dangerContainer },
  message: { paddingVertical: SPACING.md },
  action: { maxWidth: "40%", paddingHorizontal: 0 },
}));
