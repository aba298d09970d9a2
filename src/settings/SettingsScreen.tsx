import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FREQUENCY_WEIGHTINGS, TIME_WEIGHTINGS } from "@/acoustics/types";
import { STANDARD_NAMES } from "@/dose/noiseStandards";
import { LANGUAGE_NAMES } from "@/i18n/languages";
import { SettingsProblemNotice } from "@/notices/SettingsProblemNotice";
import { useSession } from "@/session/hooks";
import { useSetting } from "@/store/hooks";
import { THEME_PREFERENCES } from "@/store/settingsSchema";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { Explanation } from "@/ui/Explanation";
import { LinkRow } from "@/ui/LinkRow";
import { Screen } from "@/ui/Screen";
import { ScreenTitle } from "@/ui/ScreenTitle";
import { ScrollContent } from "@/ui/ScrollContent";
import { SectionLabel } from "@/ui/SectionLabel";
import { SPACING } from "@/ui/tokens";
import { NightHoursRows } from "./NightHoursRows";
import { OffsetControl } from "./OffsetControl";
import { ChoiceRow } from "./SettingRow";
import { ZeroControl } from "./ZeroControl";

function MeasuringCard() {
  const { t } = useTranslation();
  const [standard, setStandard] = useSetting("standard");
  const [freqWeighting, setFreqWeighting] = useSetting("freqWeighting");
  const [timeWeighting, setTimeWeighting] = useSetting("timeWeighting");
  return (
    <Card style={styles.rows}>
      <ChoiceRow
        label={t("settings.standard")}
        options={STANDARD_NAMES}
        value={standard}
        getLabel={String}
        onChange={setStandard}
      />
      <Divider />
      <ChoiceRow
        label={t("settings.weighting")}
        hint={t("common.approximate")}
        options={FREQUENCY_WEIGHTINGS}
        value={freqWeighting}
        getLabel={String}
        onChange={setFreqWeighting}
      />
      <Divider />
      <ChoiceRow
        label={t("settings.response")}
        options={TIME_WEIGHTINGS}
        value={timeWeighting}
        getLabel={(option) => t(`timeWeighting.${option}`)}
        onChange={setTimeWeighting}
      />
    </Card>
  );
}

function AppearanceCard() {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting("theme");
  const [language] = useSetting("language");
  return (
    <Card style={styles.rows}>
      <ChoiceRow
        label={t("settings.theme")}
        options={THEME_PREFERENCES}
        value={theme}
        getLabel={(option) => t(`settings.${option}`)}
        onChange={setTheme}
      />
      <Divider />
      <LinkRow
        label={t("settings.language")}
        value={language ? LANGUAGE_NAMES[language] : t("settings.system")}
        onPress={() => router.navigate("/language")}
      />
    </Card>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const { hasAccelerometer } = useSession();
  return (
    <Screen>
      <ScrollContent isUnderTabBar>
        <ScreenTitle title={t("tabs.settings")} subtitle={t("settings.subtitle")} />
        <SettingsProblemNotice />
        <SectionLabel>{t("settings.measuring")}</SectionLabel>
        <MeasuringCard />

        <SectionLabel>{t("settings.calibration")}</SectionLabel>
        <Card style={styles.rows}>
          <OffsetControl />
          <Divider />
          <LinkRow label={t("calibration.title")} onPress={() => router.navigate("/calibrate")} />
          {hasAccelerometer && (
            <>
              <Divider />
              <ZeroControl />
            </>
          )}
        </Card>

        <SectionLabel>{t("settings.nightHours")}</SectionLabel>
        <Card style={styles.rows}>
          <NightHoursRows />
        </Card>

        <SectionLabel>{t("settings.appearance")}</SectionLabel>
        <AppearanceCard />

        <SectionLabel>{t("settings.about")}</SectionLabel>
        <Card>
          <Explanation title={t("settings.accuracyTitle")} text={t("settings.accuracy")} />
          <Divider />
          <Explanation title={t("settings.privacyTitle")} text={t("settings.privacy")} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm, paddingVertical: 10 } });
