import type * as LocalizerModule from "../createLocalizer";

const nativePluralRules = Intl.PluralRules;

afterEach(() => Object.assign(Intl, { PluralRules: nativePluralRules }));

/** Loads the module afresh on an engine that, like Hermes, has no Intl.PluralRules. */
function loadWithoutPluralRules(): typeof LocalizerModule {
  Reflect.deleteProperty(Intl, "PluralRules");
  jest.resetModules();
  return jest.requireActual<typeof LocalizerModule>("../createLocalizer");
}

// French takes the singular for 0, which i18next's own one/other fallback gets wrong.
it.each([
  ["en", 0, "0 readings"],
  ["en", 1, "1 reading"],
  ["fr", 0, "0 mesure"],
  ["fr", 2, "2 mesures"],
] as const)("chooses the plural in %s for %d without the engine's rules", (language, count, expected) => {
  const { t } = loadWithoutPluralRules().createLocalizer({ language, regionCode: null, uses24HourClock: true });

  expect(t("history.readingCount", { count })).toBe(expected);
});
