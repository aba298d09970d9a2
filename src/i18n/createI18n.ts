// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";
import { FALLBACK_LANGUAGE, type Language } from "./languages";
import { resources } from "./resources";

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources,
    // The resources are bundled, so initialisation completes synchronously.
    initAsync: false,
    // React escapes text itself, and the diary escapes whole strings.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
