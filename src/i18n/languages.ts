export const LANGUAGES = ["en", "de", "es", "fr", "pt-BR", "ja", "ko"] as const;
export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE = "en";

/** Each name is in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  es: "Español",
  fr: "Français",
  "pt-BR": "Português (Brasil)",
  ja: "日本語",
  ko: "한국어",
};

function getLanguageCode(language: Language): string {
  return language.slice(0, 2);
}

/** Returns the first of the phone's preferred languages that the app has, in any regional variant. */
export function matchLanguage(preferredCodes: readonly (string | null)[]): Language {
  const matches = preferredCodes.flatMap((code) => LANGUAGES.filter((language) => getLanguageCode(language) === code));
  return matches[0] ?? FALLBACK_LANGUAGE;
}

/** Returns the locale for numbers and dates: the app's language with the conventions of the phone's region. */
export function getFormatLocale(language: Language, regionCode: string | null): string {
  return regionCode ? `${getLanguageCode(language)}-${regionCode}` : language;
}
