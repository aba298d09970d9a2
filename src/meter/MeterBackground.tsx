import { useIsFocused } from "expo-router";
import { View } from "react-native";
import { BandCrossFade } from "@/ui/BandCrossFade";
import { BandGradient } from "@/ui/BandGradient";
import { layout } from "@/ui/layout";
import { SystemBars } from "@/ui/SystemBars";
import { useTheme } from "@/ui/theme";
import { useBandName } from "./hooks";

/** About where the graph begins. */
const GRADIENT_END_FRACTION = 0.6;

export function MeterGradient() {
  const bandName = useBandName();
  const { hasLightText } = useTheme().bands[bandName];
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <SystemBars isOnDark={hasLightText} />}
      <BandCrossFade
        band={bandName}
        renderLayer={(band) => <BandGradient band={band} endFraction={GRADIENT_END_FRACTION} />}
      />
    </>
  );
}

/** Continues the graph's fill down to the bottom of the screen. */
export function MeterFloor() {
  return (
    <BandCrossFade
      band={useBandName()}
      renderLayer={(band) => <View style={[layout.fill, { backgroundColor: band.graphFill }]} />}
    />
  );
}
