import { router, useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { loadDrafts } from "@/store/draftThunks";
import { useAppStore } from "@/store/hooks";
import { ConfirmSheet } from "@/ui/ConfirmSheet";

/** At launch, restores the incidents of a run that was never reviewed and offers the review. */
export function ReviewOffer() {
  const { t } = useTranslation();
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [draftCount, setDraftCount] = useState(0);
  const [isOffered, setIsOffered] = useState(false);
  useEffect(() => {
    void store.dispatch(loadDrafts()).then(() => {
      const { length } = store.getState().drafts.items;
      setDraftCount(length);
      setIsOffered(length > 0);
    });
  }, [store]);
  // The user has gone on to another screen, which may be the review itself.
  if (isOffered && !isFocused) setIsOffered(false);

  return (
    <ConfirmSheet
      isVisible={isOffered}
      title={t("review.offerTitle", { count: draftCount })}
      message={t("review.offerMessage")}
      confirmLabel={t("review.title")}
      cancelLabel={t("review.later")}
      onConfirm={() => router.navigate("/review")}
      onClose={() => setIsOffered(false)}
    />
  );
}
