import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface LinkRowProps {
  label: string;
  value?: string;
  onPress: () => void;
}

/** A row that opens another view. */
export function LinkRow({ label, value, onPress }: LinkRowProps) {
  return (
    <Touchable aria-label={label} aria-valuetext={value} onPress={onPress} style={layout.row}>
      <Text variant="rowTitle" style={layout.fill}>
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="control" tone="textSecondary" style={layout.shrink}>
          {value}
        </Text>
      )}
      <Icon name="forward" tone="textSecondary" />
    </Touchable>
  );
}
