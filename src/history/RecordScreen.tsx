import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { joinParts } from "@/i18n/numberFormatters";
import { describeRecordTime, describeRoomAndEffect, describeTags } from "@/records/describeRecord";
import { RecordHero } from "@/records/RecordHero";
import { RecordUnavailable } from "@/records/RecordUnavailable";
import { useRecord } from "@/records/useRecords";
import type { Measurement } from "@/store/measurementSchema";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { goBack } from "@/ui/goBack";
import { IconButton } from "@/ui/IconButton";
import { layout } from "@/ui/layout";
import { NavigationBar } from "@/ui/NavigationBar";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { Text } from "@/ui/Text";
import { RADII, SPACING } from "@/ui/tokens";
import { DeleteConfirmation } from "./DeleteConfirmation";
import { RecordValues } from "./RecordValues";

function NoteCard({ record }: { record: Measurement }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const hasNote = record.note.trim() !== "";
  const details = joinParts(describeTags(localizer, record), describeRoomAndEffect(localizer, record));
  return (
    <Card style={styles.note}>
      <View style={layout.spread}>
        <Text variant="sectionLabel">{t("annotation.note")}</Text>
        <Button
          label={t("record.edit")}
          aria-label={t("record.editLabel")}
          icon="edit"
          variant="plain"
          isCompact
          onPress={() => router.navigate({ pathname: "/edit-record", params: { id: record.id } })}
          style={styles.edit}
        />
      </View>
      <Text variant={hasNote ? "rowTitle" : "body"} tone={hasNote ? "text" : "textSecondary"} selectable>
        {hasNote ? record.note : t("record.noNote")}
      </Text>
      {details !== "" && <Text variant="caption">{details}</Text>}
    </Card>
  );
}

export function RecordScreen() {
  const localizer = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: storedRecord, isLoading } = useRecord(id);
  const [isConfirming, setIsConfirming] = useState(false);
  // Keeps the record on screen from the delete until the screen has animated away.
  const [recordToDelete, setRecordToDelete] = useState<Measurement>();
  const record = storedRecord ?? recordToDelete;
  if (!record) return <RecordUnavailable isLoading={isLoading} />;

  const { t, formatDay } = localizer;
  const requestDelete = () => {
    setRecordToDelete(record);
    setIsConfirming(true);
  };
  const openCard = () => router.navigate({ pathname: "/card", params: { id } });
  return (
    <Screen footer={<Button label={t("meter.shareLabel")} icon="share" onPress={openCard} />}>
      <NavigationBar
        title={joinParts(formatDay(record.createdAt), describeRecordTime(localizer, record))}
        leaveIcon="back"
        action={<IconButton icon="delete" tone="danger" label={t("common.delete")} onPress={requestDelete} />}
      />
      <ScrollContent>
        <View style={styles.hero}>
          <RecordHero record={record} />
        </View>
        {record.overloaded && <Notice kind="info" message={t("card.overloaded")} />}
        <NoteCard record={record} />
        <RecordValues record={record} />
      </ScrollContent>
      <DeleteConfirmation
        record={isConfirming ? record : null}
        onClose={() => setIsConfirming(false)}
        onDeleted={goBack}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: "hidden", borderRadius: RADII.card },
  note: { gap: 0, paddingTop: SPACING.xs },
  edit: { paddingHorizontal: 0 },
});
