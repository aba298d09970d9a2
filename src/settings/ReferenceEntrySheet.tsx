import { useRef, useState } from "react";
import { View } from "react-native";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { getLevelUnit } from "@/i18n/numberFormatters";
import { useSetting } from "@/store/hooks";
import { ButtonPair } from "@/ui/ButtonPair";
import { Card } from "@/ui/Card";
import { goBack } from "@/ui/goBack";
import { layout } from "@/ui/layout";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { useToast } from "@/ui/Toast";
import { computeOffset, type ReferenceError } from "./calibration";

interface ReferenceEntrySheetProps {
  measuredDba: number;
  onMeasureAgain: () => void;
}

export function ReferenceEntrySheet({ measuredDba, onMeasureAgain }: ReferenceEntrySheetProps) {
  const { t, formatLevel, formatOffset } = useLocalizer();
  const showToast = useToast();
  const [currentOffsetDb, setOffset] = useSetting("calibrationOffset");
  const [referenceText, setReferenceText] = useState("");
  const [error, setError] = useState<ReferenceError | null>(null);
  // A second tap while the sheet animates away would add the difference twice.
  const hasApplied = useRef(false);

  const applyReference = () => {
    if (hasApplied.current) return;
    const result = computeOffset({ measuredDba, currentOffsetDb, referenceText });
    if ("error" in result) {
      setError(result.error);
      return;
    }
    hasApplied.current = true;
    setOffset(result.offsetDb);
    showToast(t("calibration.applied", { offset: formatOffset(result.offsetDb) }));
    goBack();
  };

  const footer = (
    <ButtonPair
      secondary={{ label: t("calibration.measureAgain"), onPress: onMeasureAgain }}
      primary={{ label: t("calibration.apply"), onPress: applyReference }}
    />
  );
  return (
    <Sheet title={t("calibration.title")} footer={footer}>
      <Card isFlat>
        <View accessible style={layout.spread}>
          <Text variant="rowTitle">{t("calibration.measured")}</Text>
          <Text variant="statistic">{`${formatLevel(measuredDba)} ${getLevelUnit("A")}`}</Text>
        </View>
      </Card>
      <TextField
        label={t("calibration.reference")}
        value={referenceText}
        onChangeText={(text) => {
          setReferenceText(text);
          setError(null);
        }}
        onSubmitEditing={applyReference}
        keyboardType="decimal-pad"
        autoFocus
        error={error ? t(`calibration.error.${error}`) : undefined}
      />
    </Sheet>
  );
}
