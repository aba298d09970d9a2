import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAsyncAction } from "@/services/useAsyncAction";
import { useSession } from "@/session/hooks";
import { useSetting } from "@/store/hooks";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { EmptyState } from "@/ui/EmptyState";
import { IconRow } from "@/ui/IconRow";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { SPACING } from "@/ui/tokens";

export function PermissionScreen() {
  const { t } = useTranslation();
  const { soundInput, hasAccelerometer } = useSession();
  const [, setMode] = useSetting("lastMode");
  const request = useAsyncAction(() => soundInput.requestPermission());

  const footer = (
    <>
      <Button label={t("permission.allow")} isBusy={request.isPending} onPress={() => request.start()} />
      {hasAccelerometer && (
        <Button label={t("permission.useVibration")} variant="plain" isCompact onPress={() => setMode("vibration")} />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollContent>
        <EmptyState icon="microphone" title={t("permission.title")} hint={t("permission.reason")}>
          <Card style={styles.privacyCard}>
            <IconRow icon="safe" text={t("permission.noRecording")} />
            <Divider />
            <IconRow icon="offline" text={t("permission.offline")} />
          </Card>
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyCard: { alignSelf: "stretch", marginTop: SPACING.md, marginHorizontal: -SPACING.md },
});
