import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useTheme } from "./theme";
import { type BandColors, type BandName, MOTION } from "./tokens";

/** A fade moves nothing, and an instant change of a full-screen colour would be the harsher effect. */
const FADE_ANIMATION = { duration: MOTION.bandMs, reduceMotion: ReduceMotion.Never };

/** A rise through every band within one fade; the lowest layer is then always opaque. */
const MAX_LAYER_COUNT = 6;

function FadingLayer({ isInitial, children }: { isInitial: boolean; children: ReactNode }) {
  const opacity = useSharedValue(isInitial ? 1 : 0);
  useEffect(() => opacity.set(withTiming(1, FADE_ANIMATION)), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>{children}</Animated.View>;
}

interface BandCrossFadeProps {
  band: BandName;
  renderLayer: (colors: BandColors) => ReactNode;
}

/** Fills its parent with `renderLayer`, and fades each new band in over the ones before it. */
export function BandCrossFade({ band, renderLayer }: BandCrossFadeProps) {
  const { bands } = useTheme();
  const [layers, setLayers] = useState([{ band, id: 0 }]);
  const topLayer = layers.at(-1);
  if (topLayer && topLayer.band !== band) setLayers([...layers, { band, id: topLayer.id + 1 }].slice(-MAX_LAYER_COUNT));

  const hasCoveredLayers = layers.length > 1;
  useEffect(() => {
    if (!hasCoveredLayers) return;
    const timer = setTimeout(() => setLayers((current) => current.slice(-1)), 2 * MOTION.bandMs);
    return () => clearTimeout(timer);
  }, [hasCoveredLayers, band]);

  return layers.map(({ band: layerBand, id }) => (
    <FadingLayer key={id} isInitial={id === 0}>
      {renderLayer(bands[layerBand])}
    </FadingLayer>
  ));
}
