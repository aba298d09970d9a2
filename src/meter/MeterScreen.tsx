import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SettingsProblemNotice } from "@/notices/SettingsProblemNotice";
import { useMeterValue } from "@/session/hooks";
import { layout, useTabBarInset } from "@/ui/layout";
import { SPACING } from "@/ui/tokens";
import { useScrollReporting } from "@/ui/useScrollReporting";
import { AdBanner } from "./AdBanner";
import { Headline } from "./Headline";
import { useShownSensors } from "./hooks";
import { LiveGraph } from "./LiveGraph";
import { LiveSpectrum } from "./LiveSpectrum";
import { MeterFloor, MeterGradient } from "./MeterBackground";
import { MeterPanel } from "./MeterPanel";
import { MeterToolbar } from "./MeterToolbar";
import { MicrophoneProblem } from "./MicrophoneProblem";
import { PermissionScreen } from "./PermissionScreen";
import { Readout } from "./Readout";
import { StatusPills } from "./StatusPills";

export function MeterScreen() {
  const { top } = useSafeAreaInsets();
  const scrollReporting = useScrollReporting();
  const tabBarInset = useTabBarInset();
  const sensors = useShownSensors();
  const blocker = useMeterValue(({ sound: { kind } }) =>
    kind === "permissionRequired" || kind === "denied" || kind === "unavailable" ? kind : null,
  );
  const [isSpectrumChosen, setIsSpectrumChosen] = useState(false);
  if (blocker === "permissionRequired") return <PermissionScreen />;

  const mainSensor = sensors === "vibration" ? "vibration" : "sound";
  const hasSpectrum = sensors !== "vibration" && blocker !== "denied";
  const isSpectrumShown = hasSpectrum && isSpectrumChosen;
  return (
    <View style={[layout.fill, { paddingTop: top }]}>
      <MeterGradient />
      <ScrollView {...scrollReporting} bounces={false} overScrollMode="never" contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <MeterToolbar
            hasSpectrum={hasSpectrum}
            isSpectrumShown={isSpectrumShown}
            onToggleSpectrum={() => setIsSpectrumChosen(!isSpectrumChosen)}
          />
          <SettingsProblemNotice />
        </View>
        {sensors === "sound" && blocker ? (
          <MicrophoneProblem problem={blocker} />
        ) : (
          <>
            <Readout sensors={sensors} />
            <Headline sensor={mainSensor} />
            <StatusPills />
            <View style={styles.spacer} />
            {isSpectrumShown ? <LiveSpectrum /> : <LiveGraph sensor={mainSensor} />}
          </>
        )}
        <View style={[styles.footer, { paddingBottom: tabBarInset }]}>
          <MeterFloor />
          <MeterPanel sensors={sensors} />
          <AdBanner />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  spacer: { flexGrow: 0.2 },
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  // The negative margin hides the seam between the graph and its floor.
  footer: { gap: SPACING.sm, marginTop: -1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
