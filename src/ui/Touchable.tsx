import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { DISABLED_OPACITY, MOTION, SIZES } from "./tokens";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, "style" | "onPressIn" | "onPressOut"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a 44-point target, and a slight shrink while pressed. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (value: number) => scale.set(withTiming(value, { duration: MOTION.pressMs }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => animateScale(MOTION.pressScale)}
      onPressOut={() => animateScale(1)}
      style={[styles.target, style, disabled && styles.disabled, pressStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  disabled: { opacity: DISABLED_OPACITY },
});
