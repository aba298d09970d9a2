import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Unsubscribe } from "@/services/types";
import { useAsyncAction } from "@/services/useAsyncAction";
import { useSession } from "@/session/hooks";
import { ButtonPair } from "@/ui/ButtonPair";
import { Card } from "@/ui/Card";
import { goBack } from "@/ui/goBack";
import { IconRow } from "@/ui/IconRow";
import { LabelledProgress } from "@/ui/LabelledProgress";
import { layout } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";
import { ReferenceEntrySheet } from "./ReferenceEntrySheet";
import { measureReference, type ReferenceState } from "./referenceMeasurement";

/** Guided calibration: instructions and 10 s of listening, then the entry of the reference reading. */
export function CalibrationSheet() {
  const { t } = useTranslation();
  const { soundInput } = useSession();
  const [state, setState] = useState<ReferenceState | null>(null);
  const cancelRef = useRef<Unsubscribe>(null);
  useEffect(() => () => cancelRef.current?.(), []);

  const listen = useAsyncAction(async () => {
    if (soundInput.status.getState() === "permissionRequired") await soundInput.requestPermission();
    cancelRef.current?.();
    cancelRef.current = measureReference(soundInput, setState);
  });
  if (state?.kind === "measured") {
    return <ReferenceEntrySheet measuredDba={state.levelDba} onMeasureAgain={() => listen.start()} />;
  }

  const footer = (
    <View style={layout.stack}>
      {state?.kind === "failed" && <Notice message={t(`calibration.error.${state.error}`)} />}
      {state?.kind === "listening" && <LabelledProgress label={t("calibration.listening")} fraction={state.progress} />}
      <ButtonPair
        secondary={{ label: t("common.cancel"), onPress: goBack }}
        primary={{
          label: state?.kind === "failed" ? t("common.tryAgain") : t("calibration.start"),
          disabled: state?.kind === "listening",
          onPress: () => listen.start(),
        }}
      />
    </View>
  );
  return (
    <Sheet title={t("calibration.title")} footer={footer}>
      <Card isFlat>
        <IconRow icon="phone" text={t("calibration.stepPosition")} />
        <IconRow icon="gauge" text={t("calibration.stepSound")} />
        <IconRow icon="timer" text={t("calibration.stepMeasure")} />
      </Card>
    </Sheet>
  );
}
