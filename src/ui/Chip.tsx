import { View } from "react-native";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { RADII, SPACING } from "./tokens";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="control" tone={isSelected ? "onInverse" : "text"}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: "center", paddingVertical: 3, maxWidth: "100%" },
  chip: {
    alignItems: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.inverse },
}));
