import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { NavigationBar } from "@/ui/NavigationBar";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { RecordsLoadNotice } from "./RecordsLoadNotice";

/** The screen for a record that is still loading or does not exist. */
export function RecordUnavailable({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  return (
    <Screen
      footer={!isLoading && <Button label={t("record.openHistory")} onPress={() => router.dismissTo("/history")} />}
    >
      <NavigationBar title={t("history.reading")} leaveIcon="back" />
      <ScrollContent>
        <RecordsLoadNotice />
        {!isLoading && <EmptyState icon="notFound" title={t("record.notFoundTitle")} hint={t("record.notFoundHint")} />}
      </ScrollContent>
    </Screen>
  );
}
