import { View } from "react-native";
import { layout } from "./layout";
import { ProgressBar } from "./ProgressBar";
import { Text } from "./Text";

export function LabelledProgress({ label, fraction }: { label: string; fraction: number }) {
  return (
    <View style={layout.tightStack}>
      <Text variant="caption">{label}</Text>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}
