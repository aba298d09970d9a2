import { Fragment } from "react";
import { View } from "react-native";
import type { Localizer } from "@/i18n/createLocalizer";
import { describeWeighting } from "@/i18n/describeLevels";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { ACCELERATION_UNIT, getLevelUnit, joinParts, NO_VALUE } from "@/i18n/numberFormatters";
import { listPercentiles, listSoundStatistics, listVibrationStatistics } from "@/records/describeRecord";
import { PairedVibrationGraph } from "@/records/PairedVibrationGraph";
import type { Measurement, SoundMeasurement, VibrationMeasurement } from "@/store/measurementSchema";
import type { Timestamp } from "@/time/timestamp";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { layout } from "@/ui/layout";
import { SectionLabel } from "@/ui/SectionLabel";
import { type Statistic, StatisticRow } from "@/ui/StatisticRow";
import { Text } from "@/ui/Text";

function ValueRows({ rows }: { rows: Statistic[] }) {
  return rows.map(({ label, value }, index) => (
    <Fragment key={label}>
      {index > 0 && <Divider />}
      <View accessible style={layout.spread}>
        <Text variant="caption">{label}</Text>
        <Text variant="control">{value}</Text>
      </View>
    </Fragment>
  ));
}

function SoundValues({ record }: { record: SoundMeasurement }) {
  const localizer = useLocalizer();
  const { t, formatLevel, formatOffset, formatNumber } = localizer;
  const { backgroundDb, calibrationOffset, baselineDb } = record;
  const unit = getLevelUnit(record.freqWeighting);
  return (
    <>
      <SectionLabel>{t("mode.sound")}</SectionLabel>
      <Card>
        <StatisticRow statistics={listSoundStatistics(localizer, record, ["max", "min", "peak"])} />
        <StatisticRow statistics={listPercentiles(localizer, record)} />
        <Text variant="caption">{t("record.percentiles")}</Text>
        <Divider />
        <ValueRows
          rows={[
            {
              label: t("statistics.background"),
              value: backgroundDb === null ? NO_VALUE : `${formatLevel(backgroundDb)} ${unit}`,
            },
            { label: t("record.weighting"), value: describeWeighting(t, record) },
            {
              label: t("record.offset"),
              value: calibrationOffset === 0 ? t("card.notCalibrated") : `${formatOffset(calibrationOffset)} dB`,
            },
            { label: t("record.baseline"), value: `${formatNumber(baselineDb)} dB` },
          ]}
        />
      </Card>
    </>
  );
}

function VibrationValues({ record }: { record: VibrationMeasurement }) {
  const localizer = useLocalizer();
  const { t, formatAcceleration } = localizer;
  const { vibBackground } = record;
  const background = vibBackground === null ? NO_VALUE : `${formatAcceleration(vibBackground)} ${ACCELERATION_UNIT}`;
  return (
    <>
      <SectionLabel>{t("mode.vibration")}</SectionLabel>
      <Card>
        {record.mode === "both" && <PairedVibrationGraph record={record} />}
        <StatisticRow statistics={listVibrationStatistics(localizer, record)} />
        <Divider />
        <ValueRows rows={[{ label: t("statistics.background"), value: background }]} />
      </Card>
    </>
  );
}

function listPeriodRows(localizer: Localizer, record: Measurement): Statistic[] {
  const { t, formatDate, formatTimeWithSeconds, formatUtcOffset, formatDuration } = localizer;
  const formatTimestamp = (timestamp: Timestamp) =>
    joinParts(formatDate(timestamp), `${formatTimeWithSeconds(timestamp)} ${formatUtcOffset(timestamp)}`);
  return [
    { label: t("record.start"), value: formatTimestamp(record.startedAt) },
    { label: t("record.end"), value: formatTimestamp(record.createdAt) },
    { label: t("record.duration"), value: formatDuration(record.durationSec) },
    { label: t("record.source"), value: record.source === "monitor" ? t("monitor.title") : t("tabs.meter") },
  ];
}

/** Every stored value of a record. */
export function RecordValues({ record }: { record: Measurement }) {
  const localizer = useLocalizer();
  return (
    <>
      {record.mode !== "vibration" && <SoundValues record={record} />}
      {record.mode !== "sound" && <VibrationValues record={record} />}
      <Card>
        <ValueRows rows={listPeriodRows(localizer, record)} />
      </Card>
    </>
  );
}
