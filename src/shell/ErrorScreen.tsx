import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/services/ServicesContext";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";

export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { reportError } = useServices();
  useEffect(() => reportError(error), [error, reportError]);
  return (
    <Screen footer={<Button label={t("common.tryAgain")} onPress={() => void retry()} />}>
      <ScrollContent>
        <EmptyState icon="warning" title={t("error.title")} hint={t("error.hint")} />
      </ScrollContent>
    </Screen>
  );
}
