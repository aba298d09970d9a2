import { useCalendars, useLocales } from "expo-localization";
import { createContext, type ReactNode, use, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { createLocalizer, type Localizer } from "./createLocalizer";
import { type Language, matchLanguage } from "./languages";

const LocalizerContext = createContext<Localizer | null>(null);

interface LocaleProviderProps {
  /** Null follows the phone. */
  language: Language | null;
  children: ReactNode;
}

export function LocaleProvider({ language: chosenLanguage, children }: LocaleProviderProps) {
  const locales = useLocales();
  const { uses24hourClock: uses24HourClock } = useCalendars()[0];
  const { regionCode } = locales[0];
  const language = chosenLanguage ?? matchLanguage(locales.map((locale) => locale.languageCode));
  const localizer = useMemo(
    () => createLocalizer({ language, regionCode, uses24HourClock }),
    [language, regionCode, uses24HourClock],
  );
  return (
    <I18nextProvider i18n={localizer.i18n}>
      <LocalizerContext value={localizer}>{children}</LocalizerContext>
    </I18nextProvider>
  );
}

/** For components that format values. Those that only translate use react-i18next's `useTranslation`. */
export function useLocalizer(): Localizer {
  const localizer = use(LocalizerContext);
  if (!localizer) throw new Error("useLocalizer requires a LocaleProvider.");
  return localizer;
}
