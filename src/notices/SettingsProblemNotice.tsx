import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { resolveSettingsProblem } from "@/store/settingsStorage";
import { Notice } from "@/ui/Notice";

/** Says why the settings in use may differ from the stored ones. Renders nothing when they do not. */
export function SettingsProblemNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const problem = useAppSelector((state) => state.settingsProblem);
  if (problem === null) return null;

  const canRetry = problem === "readFailed" || problem === "writeFailed";
  const label = canRetry ? t("common.tryAgain") : t("common.ok");
  return (
    <Notice
      message={t(`settings.problem.${problem}`)}
      action={{ label, onPress: () => void dispatch(resolveSettingsProblem()) }}
    />
  );
}
