import { router } from "expo-router";
import { memo, useEffect, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { joinParts } from "@/i18n/numberFormatters";
import { describeRecordTime, getKeyQuantity, getRecordTitle } from "@/records/describeRecord";
import { RecordRow } from "@/records/RecordRow";
import type { Measurement } from "@/store/measurementSchema";
import { FittedText } from "@/ui/FittedText";
import { GroupedRow } from "@/ui/GroupedRow";
import { Icon } from "@/ui/Icon";
import { layout } from "@/ui/layout";
import { createThemedStyles } from "@/ui/theme";
import { BAND_MARK_COLORS, RADII, SPACING } from "@/ui/tokens";
import { Touchable } from "@/ui/Touchable";

interface HistoryRowProps {
  record: Measurement;
  isFirst: boolean;
  isLast: boolean;
  onDelete: (record: Measurement) => void;
}

export const HistoryRow = memo(function HistoryRow({ record, isFirst, isLast, onDelete }: HistoryRowProps) {
  const localizer = useLocalizer();
  const styles = useStyles();
  const { t } = localizer;
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  // The list recycles rows, and an open one must not stay open for another record.
  useEffect(() => {
    swipeableRef.current?.reset();
    isSwiped.current = false;
  }, [record.id]);

  // The end of a swipe is not a tap.
  const openRecord = () => {
    if (!isSwiped.current) router.navigate({ pathname: "/record/[id]", params: { id: record.id } });
  };
  const requestDelete = () => {
    swipeableRef.current?.close();
    onDelete(record);
  };
  // A screen reader uses the row's own delete action instead of this button.
  const renderDeleteButton = () => (
    <View aria-hidden style={styles.deleteArea}>
      <Touchable onPress={requestDelete} style={[layout.fill, layout.centered]}>
        <Icon name="delete" tone="onAccent" />
        <FittedText variant="axis" tone="onAccent">
          {t("common.delete")}
        </FittedText>
      </Touchable>
    </View>
  );

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
        onSwipeableWillClose={() => (isSwiped.current = false)}
        renderRightActions={renderDeleteButton}
        childrenContainerStyle={styles.content}
      >
        <RecordRow
          record={record}
          leading={<View style={[styles.dot, { backgroundColor: BAND_MARK_COLORS[record.levelBand] }]} />}
          title={getRecordTitle(localizer, record)}
          subtitle={joinParts(describeRecordTime(localizer, record), t(`mode.${record.mode}`))}
          quantity={getKeyQuantity(localizer, record, "average")}
          spokenDetail={t(`${record.mode === "vibration" ? "vibration" : "sound"}Band.${record.levelBand}`)}
          accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
          onAccessibilityAction={requestDelete}
          onPress={openRecord}
        />
      </Swipeable>
    </GroupedRow>
  );
});

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.surface },
  dot: { width: 12, height: 12, borderRadius: RADII.pill },
  deleteArea: { width: 88, paddingHorizontal: SPACING.xs, backgroundColor: colors.danger },
}));
