import { useTranslation } from "react-i18next";
import { useAsyncAction } from "@/services/useAsyncAction";
import { useAppDispatch } from "@/store/hooks";
import type { Measurement } from "@/store/measurementSchema";
import { deleteRecord } from "@/store/recordThunks";
import { ConfirmSheet } from "@/ui/ConfirmSheet";
import { useToast } from "@/ui/Toast";

interface DeleteConfirmationProps {
  /** The record to ask about; null hides the sheet. */
  record: Measurement | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteConfirmation({ record, onClose, onDeleted }: DeleteConfirmationProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const deletion = useAsyncAction(
    async (target: Measurement) => {
      await dispatch(deleteRecord(target));
      showToast(t("record.deleted"));
      onDeleted?.();
    },
    () => showToast(t("record.deleteFailed"), "error"),
  );
  return (
    <ConfirmSheet
      isVisible={record !== null}
      title={t("record.deleteTitle")}
      message={t("record.deleteMessage")}
      confirmLabel={t("common.delete")}
      isDestructive
      onConfirm={() => {
        if (record) deletion.start(record);
      }}
      onClose={onClose}
    />
  );
}
