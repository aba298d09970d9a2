import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { ACCELERATION_UNIT } from "@/i18n/numberFormatters";
import type { Unsubscribe } from "@/services/types";
import { useSession } from "@/session/hooks";
import { useSetting } from "@/store/hooks";
import { hasVibrationZero } from "@/store/settingsSchema";
import { Button } from "@/ui/Button";
import { Explanation } from "@/ui/Explanation";
import { LabelledProgress } from "@/ui/LabelledProgress";
import { layout } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { SPACING } from "@/ui/tokens";
import { useAnnouncement } from "@/ui/useAnnouncement";
import { ZERO_VECTOR } from "@/vibration/vector";
import { measureZero, type ZeroState } from "./zeroMeasurement";

export function ZeroControl() {
  const { t, formatAcceleration } = useLocalizer();
  const { vibrationInput } = useSession();
  const [vibBias, setVibBias] = useSetting("vibBias");
  const [state, setState] = useState<ZeroState | null>(null);
  const cancelRef = useRef<Unsubscribe>(null);

  const cancelMeasurement = useCallback(() => {
    cancelRef.current?.();
    setState(null);
  }, []);
  useFocusEffect(useCallback(() => cancelMeasurement, [cancelMeasurement]));
  const startMeasurement = () => {
    cancelRef.current?.();
    cancelRef.current = measureZero(vibrationInput, (next) => {
      setState(next);
      if (next.kind === "done") setVibBias(next.selfNoise);
    });
  };
  const clearZero = () => {
    setState(null);
    setVibBias(ZERO_VECTOR);
  };

  const hasZero = hasVibrationZero({ vibBias });
  const selfNoise = `${formatAcceleration(Math.hypot(vibBias.x, vibBias.y, vibBias.z))} ${ACCELERATION_UNIT}`;
  const description = hasZero ? t("zero.stored", { value: selfNoise }) : t("zero.hint");
  useAnnouncement(state?.kind === "done" ? description : null);

  return (
    <View style={styles.control}>
      <Explanation title={t("zero.title")} text={description} />
      {state?.kind === "failed" && <Notice message={t(`zero.error.${state.error}`)} />}
      {state?.kind === "measuring" ? (
        <>
          <LabelledProgress label={t("zero.measuring")} fraction={state.progress} />
          <Button label={t("common.cancel")} variant="outline" isCompact onPress={cancelMeasurement} />
        </>
      ) : (
        <View style={layout.row}>
          <Button
            label={t("zero.measure")}
            variant="tonal"
            isCompact
            onPress={startMeasurement}
            style={styles.button}
          />
          <Button
            label={t("zero.clear")}
            variant="outline"
            isCompact
            disabled={!hasZero}
            onPress={clearZero}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.md, paddingVertical: 6 },
  button: { flexGrow: 1, flexShrink: 1 },
});
