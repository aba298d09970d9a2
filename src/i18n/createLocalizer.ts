import { createI18n } from "./createI18n";
import { createDateFormatters } from "./dateFormatters";
import { createDurationFormatters } from "./durationFormatters";
import { getFormatLocale, type Language } from "./languages";
import { createNumberFormatters } from "./numberFormatters";

export interface LocalePreferences {
  language: Language;
  /** The phone's region, such as `AT`. */
  regionCode: string | null;
  uses24HourClock: boolean | null;
}

/** Translation and formatting for one language and region. */
export type Localizer = ReturnType<typeof createLocalizer>;

export function createLocalizer({ language, regionCode, uses24HourClock }: LocalePreferences) {
  const i18n = createI18n(language);
  const t = i18n.getFixedT(language);
  const locale = getFormatLocale(language, regionCode);
  const numberFormatters = createNumberFormatters(locale);
  i18n.services.formatter?.add("number", numberFormatters.formatNumber);
  return {
    i18n,
    t,
    language,
    regionCode,
    ...numberFormatters,
    ...createDateFormatters(locale, uses24HourClock),
    ...createDurationFormatters(t),
  };
}
