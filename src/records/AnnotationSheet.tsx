import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useAsyncAction } from "@/services/useAsyncAction";
import { type Annotation, EMPTY_ANNOTATION, getNoteLength, MAX_NOTE_LENGTH } from "@/store/measurementSchema";
import { ButtonPair } from "@/ui/ButtonPair";
import { goBack } from "@/ui/goBack";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";
import { useToast } from "@/ui/Toast";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { AnnotationFields } from "./AnnotationFields";

interface AnnotationSheetProps {
  title: string;
  subtitle?: string;
  initialAnnotation?: Annotation;
  startsExpanded?: boolean;
  /** Rejects if the write fails. */
  onSave: (annotation: Annotation) => Promise<void>;
  /** Navigates after a successful save. Default: go back. */
  navigateAfterSave?: () => void;
  /** Shown above the form while the keyboard is closed. */
  children?: ReactNode;
}

/** A sheet that saves a note and details. It closes, and says "Saved", only after the write has succeeded. */
export function AnnotationSheet(props: AnnotationSheetProps) {
  const { title, subtitle, initialAnnotation = EMPTY_ANNOTATION, startsExpanded = false } = props;
  const { onSave, navigateAfterSave, children } = props;
  const { t } = useTranslation();
  const showToast = useToast();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [annotation, setAnnotation] = useState(initialAnnotation);
  const guard = useLeaveGuard(annotation.note !== initialAnnotation.note);
  // The sheet stays pressable while it animates away.
  const hasSaved = useRef(false);

  const save = useAsyncAction(async () => {
    if (hasSaved.current) return;
    await onSave(annotation);
    hasSaved.current = true;
    guard.leaveScreen(navigateAfterSave);
    showToast(t("annotation.saved"));
  });

  const handleDismiss = () => {
    if (!save.isPending) goBack();
  };

  const footer = guard.isAsking ? (
    <>
      <Notice kind="info" message={t("annotation.discardTitle")} />
      <ButtonPair
        secondary={{ label: t("common.discard"), onPress: () => guard.leaveScreen() }}
        primary={{ label: t("annotation.keepEditing"), onPress: guard.stayOnScreen }}
      />
    </>
  ) : (
    <>
      {save.hasFailed && <Notice message={t("annotation.saveFailed")} />}
      <ButtonPair
        secondary={{ label: t("common.cancel"), disabled: save.isPending, onPress: handleDismiss }}
        primary={{
          label: t("common.save"),
          disabled: getNoteLength(annotation.note) > MAX_NOTE_LENGTH,
          isBusy: save.isPending,
          onPress: () => save.start(),
        }}
      />
    </>
  );

  return (
    <Sheet title={title} subtitle={subtitle} footer={footer} onDismiss={handleDismiss}>
      {!isKeyboardVisible && children}
      <AnnotationFields annotation={annotation} onChange={setAnnotation} startsExpanded={startsExpanded} />
    </Sheet>
  );
}
