import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LANGUAGE_NAMES, LANGUAGES } from "@/i18n/languages";
import { useSetting } from "@/store/hooks";
import { Button } from "@/ui/Button";
import { goBack } from "@/ui/goBack";
import { GroupedRow } from "@/ui/GroupedRow";
import { Icon } from "@/ui/Icon";
import { layout } from "@/ui/layout";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";
import { Touchable } from "@/ui/Touchable";

const OPTIONS = [null, ...LANGUAGES];

export function LanguageSheet() {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting("language");
  return (
    <Sheet title={t("settings.language")} footer={<Button label={t("common.done")} onPress={goBack} />}>
      <View role="radiogroup" aria-label={t("settings.language")}>
        {OPTIONS.map((option, index) => (
          <GroupedRow key={option ?? "system"} isFirst={index === 0} isLast={index === OPTIONS.length - 1}>
            <Touchable
              role="radio"
              aria-checked={option === language}
              onPress={() => setLanguage(option)}
              style={[layout.row, styles.option]}
            >
              <Text variant="rowTitle" tone={option === language ? "accent" : "text"} style={layout.fill}>
                {option ? LANGUAGE_NAMES[option] : t("settings.system")}
              </Text>
              {option === language && <Icon name="check" tone="accent" />}
            </Touchable>
          </GroupedRow>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { paddingHorizontal: SPACING.lg, paddingVertical: 14 } });
