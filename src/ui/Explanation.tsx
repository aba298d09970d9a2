import { View } from "react-native";
import { Text } from "./Text";

export function Explanation({ title, text }: { title: string; text: string }) {
  return (
    <View>
      <Text variant="rowTitle">{title}</Text>
      <Text variant="caption">{text}</Text>
    </View>
  );
}
