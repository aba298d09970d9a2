import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAsyncAction } from "@/services/useAsyncAction";
import { useSession } from "@/session/hooks";
import { useAppSelector } from "@/store/hooks";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ConfirmSheet } from "@/ui/ConfirmSheet";
import { Divider } from "@/ui/Divider";
import { Explanation } from "@/ui/Explanation";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { ScreenTitle } from "@/ui/ScreenTitle";
import { ScrollContent } from "@/ui/ScrollContent";
import { SectionLabel } from "@/ui/SectionLabel";
import { Text } from "@/ui/Text";
import { useToast } from "@/ui/Toast";
import { NoiseCard } from "./NoiseCard";
import { VibrationCard } from "./VibrationCard";
import { WeekCard } from "./WeekCard";

export function ExposureScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { doseLedger, hasAccelerometer } = useSession();
  const hasReadFailed = useAppSelector(({ dose }) => Object.values(dose.readStatus).includes("failed"));
  const hasWriteFailed = useAppSelector(({ dose }) => dose.hasWriteFailed);
  const [isConfirming, setIsConfirming] = useState(false);
  const reset = useAsyncAction(
    () => doseLedger.resetToday(),
    () => showToast(t("exposure.resetFailed"), "error"),
  );

  return (
    <Screen>
      <ScrollContent isUnderTabBar>
        <ScreenTitle
          title={t("tabs.exposure")}
          subtitle={t("exposure.subtitle")}
          action={
            <Button label={t("exposure.resetToday")} variant="tonal" isCompact onPress={() => setIsConfirming(true)} />
          }
        />
        {hasReadFailed && <Notice message={t("exposure.readFailed")} />}
        {hasWriteFailed && <Notice message={t("exposure.writeFailed")} />}
        <NoiseCard />
        {hasAccelerometer && <VibrationCard />}
        <WeekCard />
        <SectionLabel>{t("exposure.aboutTitle")}</SectionLabel>
        <Card>
          <Explanation title="NIOSH" text={t("exposure.aboutNiosh")} />
          <Explanation title="OSHA" text={t("exposure.aboutOsha")} />
          {hasAccelerometer && <Explanation title="A(8)" text={t("exposure.aboutVibration")} />}
          <Divider />
          <Text variant="captionBold">{t("exposure.aboutAdults")}</Text>
        </Card>
      </ScrollContent>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t("exposure.resetTitle")}
        message={t("exposure.resetMessage")}
        confirmLabel={t("exposure.resetConfirm")}
        isDestructive
        onConfirm={() => reset.start()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
