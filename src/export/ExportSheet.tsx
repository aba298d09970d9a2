import { usePreventRemove } from "expo-router/react-navigation";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { joinParts } from "@/i18n/numberFormatters";
import { describeRecordTime, getKeyQuantity, getRecordTitle } from "@/records/describeRecord";
import { RecordsLoadNotice } from "@/records/RecordsLoadNotice";
import { SelectableRecordList } from "@/records/SelectableRecordList";
import { useRecords } from "@/records/useRecords";
import { useAppSelector } from "@/store/hooks";
import { omitMeasurements } from "@/store/omitMeasurements";
import { Button } from "@/ui/Button";
import { LabelledProgress } from "@/ui/LabelledProgress";
import { layout } from "@/ui/layout";
import { LinkRow } from "@/ui/LinkRow";
import { Notice } from "@/ui/Notice";
import { SectionLabel } from "@/ui/SectionLabel";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Sheet } from "@/ui/Sheet";
import { type Period, PERIODS, selectPeriod } from "./diary/period";
import { FormatOption } from "./FormatOption";
import { type ExportFormat, useExport } from "./useExport";

const FORMATS = [
  { format: "diary", icon: "document" },
  { format: "csv", icon: "table" },
] as const;

export function ExportSheet() {
  const localizer = useLocalizer();
  const { t, formatNumber, formatDay } = localizer;
  const { items: records, status } = useRecords();
  const today = useAppSelector((state) => state.dose.today);
  const exporter = useExport();
  const [format, setFormat] = useState<ExportFormat>("diary");
  const [period, setPeriod] = useState<Period>(14);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [isChoosing, setIsChoosing] = useState(false);

  const periodRecords = useMemo(() => selectPeriod(records, period, today), [records, period, today]);
  const diaryRecords = useMemo(() => omitMeasurements(periodRecords, excludedIds), [periodRecords, excludedIds]);
  const includedCount = t("export.includedCount", {
    included: formatNumber(diaryRecords.length),
    total: formatNumber(periodRecords.length),
  });

  const finishChoosing = () => setIsChoosing(false);
  usePreventRemove(isChoosing, finishChoosing);
  if (isChoosing) {
    return (
      <Sheet
        title={t("export.chooseReadings")}
        subtitle={includedCount}
        hasList
        onDismiss={finishChoosing}
        footer={<Button label={t("common.done")} onPress={finishChoosing} />}
      >
        <SelectableRecordList
          records={periodRecords}
          excludedIds={excludedIds}
          onChangeExcludedIds={setExcludedIds}
          describeRow={(record) => ({
            title: getRecordTitle(localizer, record),
            subtitle: joinParts(formatDay(record.createdAt), describeRecordTime(localizer, record)),
            quantity: getKeyQuantity(localizer, record, "average"),
          })}
        />
      </Sheet>
    );
  }

  const isDiary = format === "diary";
  const isLoaded = status === "loaded";
  const exportedRecords = isDiary ? diaryRecords : records;
  const footer = (
    <>
      {exporter.hasFailed && <Notice message={t("export.failed")} />}
      {exporter.isPending && <LabelledProgress label={t("export.preparing")} fraction={exporter.progress} />}
      {isDiary && isLoaded && diaryRecords.length === 0 && (
        <Notice kind="info" message={periodRecords.length === 0 ? t("export.emptyPeriod") : t("export.allLeftOut")} />
      )}
      <Button
        label={isDiary ? t("export.shareDiary") : t("export.shareCsv")}
        icon="share"
        disabled={!isLoaded || exportedRecords.length === 0}
        isBusy={exporter.isPending}
        onPress={() => exporter.start(format, exportedRecords, period)}
      />
    </>
  );

  return (
    <Sheet title={t("export.title")} footer={footer}>
      <RecordsLoadNotice />
      <View role="radiogroup" aria-label={t("export.format")} style={layout.tightStack}>
        {FORMATS.map((option) => (
          <FormatOption
            key={option.format}
            icon={option.icon}
            title={t(`export.${option.format}`)}
            hint={t(`export.${option.format}Hint`)}
            isSelected={option.format === format}
            onPress={() => setFormat(option.format)}
          />
        ))}
      </View>
      {isDiary && (
        <View style={layout.tightStack}>
          <SectionLabel>{t("export.period")}</SectionLabel>
          <SegmentedControl
            label={t("export.period")}
            options={PERIODS}
            value={period}
            getLabel={(option) => (option === "all" ? t("history.all") : t("export.days", { count: option }))}
            onChange={setPeriod}
          />
          {periodRecords.length > 0 && (
            <LinkRow label={t("export.chooseReadings")} value={includedCount} onPress={() => setIsChoosing(true)} />
          )}
        </View>
      )}
    </Sheet>
  );
}
