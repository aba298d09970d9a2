import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { goBack } from "./goBack";
import { IconButton } from "./IconButton";
import { layout } from "./layout";
import { Text } from "./Text";
import { SIZES, SPACING } from "./tokens";

interface NavigationBarProps {
  title: string;
  leaveIcon: "back" | "close";
  action?: ReactNode;
}

export function NavigationBar({ title, leaveIcon, action }: NavigationBarProps) {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.bar]}>
      <IconButton icon={leaveIcon} label={t(`common.${leaveIcon}`)} onPress={goBack} />
      <Text variant="button" role="heading" style={[layout.fill, layout.centeredText]}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  action: { width: SIZES.touchTarget },
});
