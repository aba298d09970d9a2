import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { useTheme } from "./theme";
import { type BandColors, type ColorName, RADII, SIZES } from "./tokens";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children" | "style"> {
  icon: IconName;
  label: string;
  size?: number;
  tone?: ColorName;
  /** The colours of the band that the button lies on. */
  band?: BandColors;
}

export function IconButton({ icon, label, size = SIZES.touchTarget, tone, band, ...props }: IconButtonProps) {
  const { colors } = useTheme();
  const backgroundColor = band?.pill ?? colors.surfaceVariant;
  return (
    <Touchable
      aria-label={label}
      style={[layout.centered, { width: size, height: size, borderRadius: RADII.pill, backgroundColor }]}
      {...props}
    >
      <Icon name={icon} tone={tone} color={band?.text} />
    </Touchable>
  );
}
