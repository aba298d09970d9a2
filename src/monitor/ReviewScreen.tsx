import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { getKeyQuantity } from "@/records/describeRecord";
import { SelectableRecordList } from "@/records/SelectableRecordList";
import { useAsyncAction } from "@/services/useAsyncAction";
import { getSelectedDrafts, updateDrafts } from "@/store/draftsSlice";
import { discardDrafts } from "@/store/draftThunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { Measurement } from "@/store/measurementSchema";
import { Button } from "@/ui/Button";
import { ConfirmSheet } from "@/ui/ConfirmSheet";
import { EmptyState } from "@/ui/EmptyState";
import { goBack } from "@/ui/goBack";
import { IconButton } from "@/ui/IconButton";
import { layout } from "@/ui/layout";
import { NavigationBar } from "@/ui/NavigationBar";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { SectionLabel } from "@/ui/SectionLabel";
import { SPACING } from "@/ui/tokens";
import { ReviewSummary } from "./ReviewSummary";

function EmptyReview() {
  const { t } = useLocalizer();
  const run = useAppSelector((state) => state.drafts.run);
  // A run that never learned its background could not have found anything.
  const hint = run?.background === null ? t("review.tooShortHint") : t("review.emptyHint");
  return (
    <Screen footer={<Button label={t("common.done")} onPress={goBack} />}>
      <NavigationBar title={t("review.title")} leaveIcon="close" />
      <ScrollContent>
        {run && <ReviewSummary run={run} drafts={[]} />}
        <EmptyState icon="night" title={t("review.emptyTitle")} hint={run ? hint : undefined} heightFraction={0.2} />
      </ScrollContent>
    </Screen>
  );
}

export function ReviewScreen() {
  const localizer = useLocalizer();
  const dispatch = useAppDispatch();
  const drafts = useAppSelector((state) => state.drafts);
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useAsyncAction(async () => {
    await dispatch(discardDrafts());
    goBack();
  });
  const { items, run, excludedIds, unwrittenIds } = drafts;
  if (items.length === 0) return <EmptyReview />;

  const { t, formatTime, formatDuration, formatDay } = localizer;
  const selectedCount = getSelectedDrafts(drafts).length;
  const isAllSelected = selectedCount === items.length;
  const setExcludedIds = (ids: string[]) => dispatch(updateDrafts({ excludedIds: ids }));
  const requestDiscard = () => setIsConfirming(true);
  const describeRow = (draft: Measurement) => {
    const { text, unit } = getKeyQuantity(localizer, draft, "max");
    const quantity = { text, unit: t("review.max", { unit }) };
    return { title: formatTime(draft.startedAt), subtitle: formatDuration(draft.durationSec), quantity };
  };

  const header = (
    <View style={styles.header}>
      <ReviewSummary run={run} drafts={items} />
      <View style={layout.spread}>
        <SectionLabel>
          {[...new Set([items[0], items.at(-1)].map((draft) => draft && formatDay(draft.startedAt)))].join(" – ")}
        </SectionLabel>
        <Button
          label={isAllSelected ? t("review.selectNone") : t("review.selectAll")}
          variant="plain"
          isCompact
          onPress={() => setExcludedIds(isAllSelected ? items.map(({ id }) => id) : [])}
          style={styles.select}
        />
      </View>
    </View>
  );
  const footer = (
    <>
      {discard.hasFailed && <Notice message={t("review.discardFailed")} />}
      {unwrittenIds.length > 0 && <Notice message={t("monitor.writeFailed")} />}
      {selectedCount > 0 ? (
        <Button label={t("review.save", { count: selectedCount })} onPress={() => router.navigate("/review-save")} />
      ) : (
        <Button label={t("review.discard", { count: items.length })} variant="outline" onPress={requestDiscard} />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <NavigationBar
        title={t("review.title")}
        leaveIcon="close"
        action={<IconButton icon="delete" tone="danger" label={t("review.discardAll")} onPress={requestDiscard} />}
      />
      <SelectableRecordList
        records={items}
        excludedIds={excludedIds}
        onChangeExcludedIds={setExcludedIds}
        describeRow={describeRow}
        ListHeaderComponent={header}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t("review.discardTitle")}
        message={t("review.discardMessage")}
        confirmLabel={t("common.discard")}
        isDestructive
        onConfirm={() => discard.start()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  select: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.md },
});
