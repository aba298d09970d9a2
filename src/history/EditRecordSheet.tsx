import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { AnnotationSheet } from "@/records/AnnotationSheet";
import { RecordUnavailable } from "@/records/RecordUnavailable";
import { useRecord } from "@/records/useRecords";
import { useAppDispatch } from "@/store/hooks";
import { saveRecord } from "@/store/recordThunks";

export function EditRecordSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { record, isLoading } = useRecord(useLocalSearchParams<{ id: string }>().id);
  if (!record) return <RecordUnavailable isLoading={isLoading} />;

  const { note, tags, room, effect } = record;
  return (
    <AnnotationSheet
      title={t("record.editTitle")}
      initialAnnotation={{ note, tags, room, effect }}
      startsExpanded
      onSave={(annotation) => dispatch(saveRecord(record, annotation))}
    />
  );
}
