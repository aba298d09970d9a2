import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { SPACING } from "./tokens";

export function IconRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} tone="positive" />
      <Text variant="rowTitle" style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center", gap: SPACING.md } });
