import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/store/hooks";
import { loadRecords } from "@/store/recordThunks";
import { LabelledProgress } from "@/ui/LabelledProgress";
import { Notice } from "@/ui/Notice";
import { useRecords } from "./useRecords";

/** Says why the list of records is incomplete. Renders nothing when it is complete. */
export function RecordsLoadNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status, progress, unreadableCount } = useRecords();
  if (status === "failed") {
    const action = { label: t("common.tryAgain"), onPress: () => void dispatch(loadRecords()) };
    return <Notice message={t("history.loadFailed")} action={action} />;
  }
  if (status !== "loaded") return <LabelledProgress label={t("history.loading")} fraction={progress} />;
  return unreadableCount > 0 ? (
    <Notice kind="info" message={t("history.unreadable", { count: unreadableCount })} />
  ) : null;
}
