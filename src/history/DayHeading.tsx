import { StyleSheet, View } from "react-native";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { joinParts } from "@/i18n/numberFormatters";
import { useAppSelector } from "@/store/hooks";
import type { DateKey } from "@/time/timestamp";
import { SectionLabel } from "@/ui/SectionLabel";
import { SPACING } from "@/ui/tokens";

export function DayHeading({ date }: { date: DateKey }) {
  const { t, formatDay, formatDate } = useLocalizer();
  const today = useAppSelector((state) => state.dose.today);
  const yesterday = useAppSelector((state) => state.dose.yesterday);
  const isThisYear = date.startsWith(today.slice(0, 4));
  return (
    <View style={styles.heading}>
      <SectionLabel>
        {joinParts(
          date === today && t("common.today"),
          date === yesterday && t("common.yesterday"),
          isThisYear ? formatDay(date) : formatDate(date),
        )}
      </SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm } });
