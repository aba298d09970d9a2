import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";
import { FittedText } from "./FittedText";
import { layout } from "./layout";
import { useTheme } from "./theme";
import { type BandColors, MOTION, RADII, SHADOWS, SPACING } from "./tokens";
import { Touchable } from "./Touchable";

const THUMB_INSET = 3;

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
  /** The colours of the band that the control lies on. */
  band?: BandColors;
}

export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>) {
  const { label, options, value, getLabel, onChange, band } = props;
  const { colors, scheme } = useTheme();
  const trackColor = band?.pill ?? colors.surfaceVariant;
  const textColor = band?.text ?? colors.textSecondary;
  // On a band the thumb is always the lightest colour of the theme.
  const [thumbColor, selectedTextColor] =
    band && scheme === "light" ? [colors.surface, colors.text] : [colors.inverse, colors.onInverse];

  const selectedIndex = options.indexOf(value);
  const position = useDerivedValue(() => withTiming(selectedIndex, { duration: MOTION.controlMs }));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${position.get() * 100}%` }] }));

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: trackColor }]}>
      <View style={styles.thumbArea}>
        <Animated.View
          style={[styles.thumb, { width: `${100 / options.length}%`, backgroundColor: thumbColor }, thumbStyle]}
        />
      </View>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[layout.centered, styles.segment]}
        >
          <FittedText variant="control" color={option === value ? selectedTextColor : textColor}>
            {getLabel(option)}
          </FittedText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADII.pill, paddingHorizontal: THUMB_INSET },
  thumbArea: { position: "absolute", inset: THUMB_INSET },
  thumb: { height: "100%", borderRadius: RADII.pill, boxShadow: SHADOWS.thumb },
  segment: { flex: 1, paddingHorizontal: SPACING.xs / 2 },
});
