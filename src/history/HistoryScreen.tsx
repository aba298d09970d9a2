import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RecordsLoadNotice } from "@/records/RecordsLoadNotice";
import { useRecords } from "@/records/useRecords";
import { useSession } from "@/session/hooks";
import type { Measurement } from "@/store/measurementSchema";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { layout, useTabBarInset } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { ScreenTitle } from "@/ui/ScreenTitle";
import { ScrollContent } from "@/ui/ScrollContent";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { SPACING } from "@/ui/tokens";
import { useScrollReporting } from "@/ui/useScrollReporting";
import { DayHeading } from "./DayHeading";
import { DeleteConfirmation } from "./DeleteConfirmation";
import { createHistoryItems, filterRecords, type HistoryItem, MODE_FILTERS, type ModeFilter } from "./historyItems";
import { HistoryPlaceholder } from "./HistoryPlaceholder";
import { HistoryRow } from "./HistoryRow";
import { HourChart } from "./HourChart";

export function HistoryScreen() {
  const { t } = useTranslation();
  const scrollReporting = useScrollReporting();
  const tabBarInset = useTabBarInset();
  const { hasAccelerometer } = useSession();
  const { items: records, status } = useRecords();
  const [filter, setFilter] = useState<ModeFilter>("all");
  const [recordToDelete, setRecordToDelete] = useState<Measurement | null>(null);
  const shownRecords = useMemo(() => filterRecords(records, filter), [records, filter]);
  const items = useMemo(() => createHistoryItems(shownRecords), [shownRecords]);
  const renderItem = useCallback(
    ({ item }: { item: HistoryItem }) =>
      item.type === "day" ? (
        <DayHeading date={item.date} />
      ) : (
        <HistoryRow record={item.record} isFirst={item.isFirst} isLast={item.isLast} onDelete={setRecordToDelete} />
      ),
    [],
  );

  const isLoaded = status === "loaded";
  const hasRecords = records.length > 0;
  const title = (
    <ScreenTitle
      title={t("tabs.history")}
      subtitle={isLoaded && hasRecords ? t("history.subtitle", { count: records.length }) : t("history.subtitleEmpty")}
      action={
        <Button
          label={t("export.title")}
          icon="export"
          variant="tonal"
          isCompact
          disabled={!hasRecords}
          onPress={() => router.navigate("/export")}
        />
      }
    />
  );
  const header = (
    <View style={layout.stack}>
      {title}
      {(hasAccelerometer || filter !== "all" || records.some(({ mode }) => mode !== "sound")) && (
        <SegmentedControl
          label={t("history.filter")}
          options={MODE_FILTERS}
          value={filter}
          getLabel={(option) => (option === "all" ? t("history.all") : t(`mode.${option}`))}
          onChange={setFilter}
        />
      )}
      <RecordsLoadNotice />
      {isLoaded && shownRecords.length > 0 && <HourChart records={shownRecords} />}
    </View>
  );
  const noMatches = (
    <View style={styles.noMatches}>
      <EmptyState icon="notFound" title={t("history.noMatchesTitle")} heightFraction={0.2}>
        <Button label={t("history.showAll")} variant="plain" isCompact onPress={() => setFilter("all")} />
      </EmptyState>
    </View>
  );

  return (
    <Screen>
      {hasRecords ? (
        <FlashList
          {...scrollReporting}
          data={items}
          renderItem={renderItem}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          // A newly saved record must appear at the top, not push the list to keep the old first row still.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={header}
          ListEmptyComponent={isLoaded ? noMatches : null}
          contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: tabBarInset + SPACING.lg }}
        />
      ) : (
        <ScrollContent isUnderTabBar>
          {title}
          <RecordsLoadNotice />
          {isLoaded && <EmptyState icon="save" title={t("history.emptyTitle")} hint={t("history.emptyHint")} />}
          {!isLoaded && status !== "failed" && <HistoryPlaceholder />}
        </ScrollContent>
      )}
      <DeleteConfirmation record={recordToDelete} onClose={() => setRecordToDelete(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ noMatches: { marginTop: 2 * SPACING.xl } });
