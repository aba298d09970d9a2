import { StyleSheet, View } from "react-native";
import { describeVibration } from "@/i18n/describeLevels";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { ACCELERATION_UNIT, joinParts } from "@/i18n/numberFormatters";
import {
  describeRoomAndEffect,
  describeTags,
  listPercentiles,
  listSoundStatistics,
  listVibrationStatistics,
} from "@/records/describeRecord";
import { PairedVibrationGraph } from "@/records/PairedVibrationGraph";
import { RecordHero } from "@/records/RecordHero";
import { useSetting } from "@/store/hooks";
import type { Measurement } from "@/store/measurementSchema";
import { isAtNight } from "@/time/nightHours";
import { Divider } from "@/ui/Divider";
import { Icon } from "@/ui/Icon";
import { layout } from "@/ui/layout";
import { StatisticRow } from "@/ui/StatisticRow";
import { Text } from "@/ui/Text";
import { ThemeContext, THEMES } from "@/ui/theme";
import { RADII, SIZES, SPACING } from "@/ui/tokens";
import { describeMaximum, describeMethod, describePeriod } from "./cardText";

const THEME = THEMES.picture;

function CardHeader({ record }: { record: Measurement }) {
  const localizer = useLocalizer();
  const [nightHours] = useSetting("nightHours");
  const { t, formatDate } = localizer;
  const { text: color, pill } = THEME.bands[record.levelBand];
  return (
    <View style={styles.header}>
      <View style={layout.spread}>
        <View style={styles.labelled}>
          <Icon name="meter" size={SIZES.smallIcon} color={color} />
          <Text variant="control" color={color}>
            {t("common.appName")}
          </Text>
        </View>
        <Text variant="control" color={color}>
          {formatDate(record.startedAt)}
        </Text>
      </View>
      <View style={layout.spread}>
        {isAtNight(record, nightHours) && (
          <View style={[styles.labelled, styles.night, { backgroundColor: pill }]}>
            <Icon name="night" size={12} color={color} />
            <Text variant="axis" color={color}>
              {t("card.night")}
            </Text>
          </View>
        )}
        <Text variant="caption" color={color} style={styles.period}>
          {describePeriod(localizer, record)}
        </Text>
      </View>
    </View>
  );
}

function CardDetails({ record }: { record: Measurement }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const note = record.note.trim();
  const context = joinParts(describeTags(localizer, record), describeRoomAndEffect(localizer, record));
  return (
    <View style={styles.details}>
      <View>
        {note !== "" && <Text variant="button">{t("card.note", { note })}</Text>}
        {context !== "" && <Text variant="captionBold">{context}</Text>}
        <Text variant="caption">{describeMethod(localizer, record)}</Text>
      </View>
      {record.mode !== "vibration" && (
        <StatisticRow
          isSmall
          statistics={[
            ...listSoundStatistics(localizer, record, ["max", "min", "peak"]),
            ...listPercentiles(localizer, record),
          ]}
        />
      )}
      {record.overloaded && (
        <Text variant="captionBold" tone="danger">
          {t("card.overloaded")}
        </Text>
      )}
      {record.mode === "both" && (
        <>
          <Divider />
          <Text variant="captionBold">
            {joinParts(t("mode.vibration"), ACCELERATION_UNIT, describeVibration(t, record.vibRms))}
          </Text>
          <PairedVibrationGraph record={record} />
        </>
      )}
      {record.mode !== "sound" && <StatisticRow isSmall statistics={listVibrationStatistics(localizer, record)} />}
      <Divider />
      <Text variant="caption">{t("common.disclaimer")}</Text>
    </View>
  );
}

/** The picture that is shared. */
export function EvidenceCard({ record }: { record: Measurement }) {
  const { headline, margin } = describeMaximum(useLocalizer(), record);
  const { text: color } = THEME.bands[record.levelBand];
  return (
    <ThemeContext value={THEME}>
      <RecordHero record={record} header={<CardHeader record={record} />}>
        <Text variant="control" color={color} style={styles.maximum}>
          {headline}
        </Text>
        {margin !== null && (
          <Text variant="caption" color={color}>
            {margin}
          </Text>
        )}
      </RecordHero>
      <CardDetails record={record} />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, marginBottom: SPACING.sm },
  labelled: { flexDirection: "row", alignItems: "center", gap: 6 },
  night: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADII.pill },
  period: { flexGrow: 1, flexShrink: 1, textAlign: "right" },
  maximum: { marginTop: SPACING.xs },
  details: { gap: 10, padding: SPACING.lg },
});
