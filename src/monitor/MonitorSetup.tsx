import { StyleSheet, View } from "react-native";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { useFocusedValue, useMode, useSession } from "@/session/hooks";
import { loadDrafts } from "@/store/draftThunks";
import { useAppDispatch, useAppSelector, useSetting } from "@/store/hooks";
import { MAX_MARGIN_DB, MIN_MARGIN_DB, type Mode } from "@/store/settingsSchema";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { EmptyState } from "@/ui/EmptyState";
import { IconRow } from "@/ui/IconRow";
import { layout } from "@/ui/layout";
import { NavigationBar } from "@/ui/NavigationBar";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { Stepper } from "@/ui/Stepper";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";

function MarginControl() {
  const { t, formatNumber } = useLocalizer();
  const [marginDb, setMarginDb] = useSetting("monitorMarginDb");
  return (
    <View style={styles.margin}>
      <Text variant="rowTitle" style={layout.centeredText}>
        {t("monitor.margin")}
      </Text>
      <Stepper
        decreaseLabel={t("monitor.marginDecrease")}
        increaseLabel={t("monitor.marginIncrease")}
        canDecrease={marginDb > MIN_MARGIN_DB}
        canIncrease={marginDb < MAX_MARGIN_DB}
        onStep={(direction) => setMarginDb(marginDb + direction)}
      >
        <Text variant="statistic">{`${formatNumber(marginDb)} dB`}</Text>
      </Stepper>
    </View>
  );
}

export function MonitorSetup({ onStart }: { onStart: (mode: Mode) => void }) {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const meterMode = useMode();
  const isMicrophoneOff = useFocusedValue(
    useSession().soundInput.status,
    (status) => meterMode !== "vibration" && (status === "denied" || status === "permissionRequired"),
  );
  const { hasReadFailed, unreadableCount } = useAppSelector((state) => state.drafts);
  const mode = isMicrophoneOff && meterMode === "both" ? "vibration" : meterMode;
  const canStart = !isMicrophoneOff || mode === "vibration";

  const footer = (
    <>
      {isMicrophoneOff && (
        <Notice kind="info" message={canStart ? t("monitor.vibrationOnly") : t("meter.microphoneOff")} />
      )}
      <Button label={t("monitor.start")} icon="night" disabled={!canStart} onPress={() => onStart(mode)} />
    </>
  );
  return (
    <Screen footer={footer}>
      <NavigationBar title={t("monitor.title")} leaveIcon="close" />
      <ScrollContent>
        {hasReadFailed && (
          <Notice
            message={t("monitor.readFailed")}
            action={{ label: t("common.tryAgain"), onPress: () => void dispatch(loadDrafts()) }}
          />
        )}
        {unreadableCount > 0 && <Notice kind="info" message={t("monitor.unreadable", { count: unreadableCount })} />}
        <EmptyState icon="night" title={t("monitor.setupTitle")} hint={t("monitor.setupHint")} heightFraction={0.18} />
        <Card>
          {mode !== "vibration" && <MarginControl />}
          {mode !== "vibration" && <Divider />}
          {mode !== "sound" && <IconRow icon="phone" text={t("monitor.vibrationRule")} />}
          <IconRow icon="timer" text={t("monitor.keepOpen")} />
          <IconRow icon="safe" text={t("monitor.noAudio")} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ margin: { gap: SPACING.sm } });
