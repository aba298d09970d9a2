import { Redirect } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { ACCELERATION_UNIT, getLevelUnit, joinParts } from "@/i18n/numberFormatters";
import { AnnotationSheet } from "@/records/AnnotationSheet";
import { listSoundStatistics, listVibrationStatistics } from "@/records/describeRecord";
import { useSession } from "@/session/hooks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { Annotation } from "@/store/measurementSchema";
import { saveRecord } from "@/store/recordThunks";
import { getDateKey } from "@/time/timestamp";
import { Divider } from "@/ui/Divider";
import { StatisticRow } from "@/ui/StatisticRow";
import { createThemedStyles } from "@/ui/theme";
import { RADII, SPACING } from "@/ui/tokens";

export function SaveSheet() {
  const localizer = useLocalizer();
  const styles = useStyles();
  const session = useSession();
  const dispatch = useAppDispatch();
  const today = useAppSelector((state) => state.dose.today);
  const [snapshot] = useState(session.meter.snapshot);
  if (!snapshot) return <Redirect href="/" />;

  const { t, formatDay, formatTime, formatDuration } = localizer;
  const { createdAt, durationSec, mode } = snapshot;
  const subtitle = joinParts(
    `${getDateKey(createdAt) === today ? t("common.today") : formatDay(createdAt)}, ${formatTime(createdAt)}`,
    formatDuration(durationSec),
    mode !== "vibration" && getLevelUnit(snapshot.freqWeighting),
    mode !== "sound" && ACCELERATION_UNIT,
  );
  const handleSave = async (annotation: Annotation) => {
    await dispatch(saveRecord(snapshot, annotation));
    session.playHaptic("playTap");
  };

  return (
    <AnnotationSheet title={t("save.title")} subtitle={subtitle} onSave={handleSave}>
      <View style={styles.values}>
        {mode !== "vibration" && <StatisticRow statistics={listSoundStatistics(localizer, snapshot)} />}
        {mode === "both" && <Divider />}
        {mode !== "sound" && <StatisticRow statistics={listVibrationStatistics(localizer, snapshot)} />}
      </View>
    </AnnotationSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  values: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
