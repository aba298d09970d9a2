import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { useTheme } from "./theme";
import { RADII, SKY_COLORS } from "./tokens";

/** An icon as the sun over a calm graph. */
export function Illustration({ icon, size }: { icon: IconName; size: number }) {
  const { bands, colors, scheme } = useTheme();
  const sunSize = size * 0.34;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <LinearGradient colors={SKY_COLORS[scheme]} style={StyleSheet.absoluteFill} />
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path d="M0 70C10 62 20 64 30 68S48 74 60 67 84 62 100 70V100H0Z" fill={bands.quiet.gradientBottom} />
        <Path d="M0 82C14 74 26 77 38 81S60 85 72 79 90 74 100 79V100H0Z" fill={bands.quiet.graphFill} />
      </Svg>
      <View
        style={[
          layout.centered,
          styles.sun,
          { top: size * 0.2, width: sunSize, height: sunSize, backgroundColor: colors.surface },
        ]}
      >
        <Icon name={icon} tone="accent" size={size * 0.15} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", overflow: "hidden", borderRadius: RADII.pill },
  sun: { borderRadius: RADII.pill },
});
