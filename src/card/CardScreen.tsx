import { Redirect, useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet, View } from "react-native";
import { RecordUnavailable } from "@/records/RecordUnavailable";
import { useRecord } from "@/records/useRecords";
import { useServices } from "@/services/ServicesContext";
import { useAsyncAction } from "@/services/useAsyncAction";
import { useSession } from "@/session/hooks";
import type { Measurement } from "@/store/measurementSchema";
import { formatFileTime } from "@/time/fileName";
import { Button } from "@/ui/Button";
import { NavigationBar } from "@/ui/NavigationBar";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { COLORS, RADII, SHADOWS } from "@/ui/tokens";
import { useLayoutSize } from "@/ui/useLayoutSize";
import { EvidenceCard } from "./EvidenceCard";

const MIN_EXPORT_WIDTH_PX = 1080;

function CardPreview({ record }: { record: Measurement }) {
  const { t } = useTranslation();
  const { viewCapture, fileSharer } = useServices();
  const cardRef = useRef<View>(null);
  const [size, handleLayout] = useLayoutSize();

  const share = useAsyncAction(async () => {
    if (!cardRef.current || !size) throw new Error(`The card of record id=${record.id} is not laid out.`);
    const widthPx = Math.max(MIN_EXPORT_WIDTH_PX, PixelRatio.getPixelSizeForLayoutSize(size.width));
    const heightPx = Math.round((widthPx * size.height) / size.width);
    const uri = await viewCapture.capturePng(cardRef.current, { widthPx, heightPx });
    await fileSharer.shareFile(uri, { baseName: `thrum-${formatFileTime(record.createdAt)}`, type: "png" });
  });

  const footer = (
    <>
      {share.hasFailed && <Notice message={t("card.shareFailed")} />}
      <Button label={t("common.share")} icon="share" isBusy={share.isPending} onPress={() => share.start()} />
    </>
  );
  return (
    <Screen footer={footer}>
      <NavigationBar title={t("card.title")} leaveIcon="close" />
      <ScrollContent>
        <View style={styles.frame}>
          <View ref={cardRef} collapsable={false} onLayout={handleLayout} testID="evidence-card" style={styles.card}>
            <EvidenceCard record={record} />
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}

function SavedCard({ id }: { id: string }) {
  const { record, isLoading } = useRecord(id);
  return record ? <CardPreview record={record} /> : <RecordUnavailable isLoading={isLoading} />;
}

/** Shows the card of the record `id`, or without one, of the Meter's snapshot. */
export function CardScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [snapshot] = useState(useSession().meter.snapshot);
  if (id !== undefined) return <SavedCard id={id} />;
  return snapshot ? <CardPreview record={snapshot} /> : <Redirect href="/" />;
}

const styles = StyleSheet.create({
  frame: { marginVertical: "auto", overflow: "hidden", borderRadius: RADII.card, boxShadow: SHADOWS.card },
  // The captured view is square and opaque; only the preview's frame rounds it.
  card: { backgroundColor: COLORS.light.surface, pointerEvents: "none" },
});
