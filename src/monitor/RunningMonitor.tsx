import { router } from "expo-router";
import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import type { Localizer } from "@/i18n/createLocalizer";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { joinParts } from "@/i18n/numberFormatters";
import { Button } from "@/ui/Button";
import { ConfirmSheet } from "@/ui/ConfirmSheet";
import { LargeNumber } from "@/ui/LargeNumber";
import { layout } from "@/ui/layout";
import { ProgressBar } from "@/ui/ProgressBar";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { SystemBars } from "@/ui/SystemBars";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { describeLimit, describeUnmeasured, getRunQuantity } from "./describeRun";
import type { MonitorRun, MonitorState } from "./MonitorRun";
import { Timeline } from "./Timeline";

function describeStatus(localizer: Localizer, { status, summary }: MonitorState): string {
  const { t } = localizer;
  switch (status.kind) {
    case "learning":
      return t("monitor.learning");
    case "noSignal":
      return summary.sensor === "sound" ? t("monitor.noSound") : t("monitor.noVibration");
    case "limitReached":
      return describeLimit(localizer);
    case "watching": {
      const { text, unit } = getRunQuantity(localizer, summary, status.value);
      return t("monitor.now", {
        value: `${text} ${unit}`,
        threshold: getRunQuantity(localizer, summary, status.threshold).text,
      });
    }
  }
}

function RunStatus({ run }: { run: MonitorRun }) {
  const localizer = useLocalizer();
  const state = useSyncExternalStore(run.state.subscribe, run.state.getState);
  const { t, formatTime, formatNumber } = localizer;
  const { status, summary, incidentCount, drafts, hasUnwrittenDrafts, isVibrationMissing } = state;
  const remarks = [
    describeUnmeasured(localizer, summary),
    isVibrationMissing ? joinParts(t("mode.vibration"), t("monitor.noVibration")) : null,
    hasUnwrittenDrafts ? t("monitor.writeFailed") : null,
  ];

  return (
    <>
      <Text variant="sectionLabel" role="heading" style={[layout.centeredText, styles.since]}>
        {t("monitor.since", { time: formatTime(summary.startedAt) })}
      </Text>
      <View style={[layout.centered, styles.main]}>
        <View accessible style={layout.centered}>
          <LargeNumber text={formatNumber(incidentCount)} size={104} />
          <Text variant="comparison">{t("monitor.soFar", { count: incidentCount })}</Text>
        </View>
        <Text tone="textSecondary" style={layout.centeredText}>
          {describeStatus(localizer, state)}
        </Text>
        {status.kind === "learning" && (
          <View style={styles.progress}>
            <ProgressBar label={t("monitor.learning")} fraction={status.progress} isAnimated={false} />
          </View>
        )}
        {remarks.map(
          (remark) =>
            remark && (
              <Text key={remark} variant="captionBold" style={layout.centeredText}>
                {remark}
              </Text>
            ),
        )}
      </View>
      <Timeline run={summary} drafts={drafts} />
    </>
  );
}

/** The nearly black screen of a run. Only `RunStatus` redraws, once a second. */
export function RunningMonitor({ run }: { run: MonitorRun }) {
  const { t } = useLocalizer();
  const guard = useLeaveGuard(true);
  const stopAndReview = () => {
    run.stop();
    guard.leaveScreen(() => router.replace("/review"));
  };

  const footer = (
    <>
      <Text variant="caption" style={[layout.centeredText, styles.reminder]}>
        {`${t("monitor.keepOpen")}\n${t("monitor.noAudio")}`}
      </Text>
      <Button label={t("monitor.stop")} variant="outline" onPress={stopAndReview} />
    </>
  );
  return (
    <Screen footer={footer}>
      <SystemBars isOnDark />
      <ScrollContent>
        <RunStatus run={run} />
      </ScrollContent>
      <ConfirmSheet
        isVisible={guard.isAsking}
        title={t("monitor.stopTitle")}
        confirmLabel={t("monitor.stop")}
        cancelLabel={t("monitor.keepMonitoring")}
        onConfirm={stopAndReview}
        onClose={guard.stayOnScreen}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  since: { marginTop: 2 * SPACING.lg },
  main: { flexGrow: 1, gap: SPACING.sm },
  progress: { width: "50%" },
  reminder: { marginBottom: SPACING.sm },
});
