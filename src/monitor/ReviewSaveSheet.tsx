import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { AnnotationSheet } from "@/records/AnnotationSheet";
import { useSession } from "@/session/hooks";
import { getSelectedDrafts } from "@/store/draftsSlice";
import { saveSelectedDrafts } from "@/store/draftThunks";
import { useAppSelector, useAppStore } from "@/store/hooks";
import type { Annotation } from "@/store/measurementSchema";
import { goBack } from "@/ui/goBack";

export function ReviewSaveSheet() {
  const { t } = useTranslation();
  const store = useAppStore();
  const session = useSession();
  // Counts down while saving, and stops at 1 so that the closing sheet does not offer to save nothing.
  const remainingCount = useAppSelector(({ drafts }) => Math.max(1, getSelectedDrafts(drafts).length));

  const saveDrafts = async (annotation: Annotation) => {
    await store.dispatch(saveSelectedDrafts(annotation));
    session.playHaptic("playTap");
  };
  // The deselected incidents stay in the review, to be saved with another note or discarded.
  const navigateAfterSave = () => {
    if (store.getState().drafts.items.length > 0) goBack();
    else router.dismissTo("/history");
  };

  return (
    <AnnotationSheet
      title={t("review.save", { count: remainingCount })}
      subtitle={t("review.saveHint")}
      startsExpanded
      onSave={saveDrafts}
      navigateAfterSave={navigateAfterSave}
    />
  );
}
