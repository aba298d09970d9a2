import type { Language } from "./languages";
import de from "./locales/de.json";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";
import ja from "./locales/ja.json";
import ko from "./locales/ko.json";
import ptBR from "./locales/pt-BR.json";

/** Every locale other than `en` is machine-translated. A missing language or key is a type error. */
export const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  de: { translation: de },
  es: { translation: es },
  fr: { translation: fr },
  "pt-BR": { translation: ptBR },
  ja: { translation: ja },
  ko: { translation: ko },
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: (typeof resources)["en"];
  }
}
