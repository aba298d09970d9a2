import appConfig from "../../../app.config";
import { type Language, LANGUAGES } from "../languages";
import { resources } from "../resources";

interface TranslationTree {
  [key: string]: string | TranslationTree;
}

type TranslationEntry = [key: string, text: string];

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== "en");
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;
/** Nunito has no glyph for the narrow no-break space, the rightwards arrow or the superscript minus. */
const MISSING_GLYPH_PATTERN = /[\u202f\u2192\u207b]/;
const FRENCH_PUNCTUATION_WITHOUT_NO_BREAK_SPACE_PATTERN = /[^\u00a0][:;?!%»]|«[^\u00a0]/;

function flattenTree(tree: TranslationTree, keyPrefix = ""): TranslationEntry[] {
  return Object.entries(tree).flatMap(([key, value]): TranslationEntry[] =>
    typeof value === "string" ? [[`${keyPrefix}${key}`, value]] : flattenTree(value, `${keyPrefix}${key}.`),
  );
}

function listEntries(language: Language): TranslationEntry[] {
  return flattenTree(resources[language].translation);
}

function listKeys(language: Language): string[] {
  return listEntries(language)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(language: Language): Record<string, string[]> {
  return Object.fromEntries(
    listEntries(language).map(([key, text]) => [key, (text.match(PLACEHOLDER_PATTERN) ?? []).sort()]),
  );
}

function findMatchingEntries(language: Language, pattern: RegExp): TranslationEntry[] {
  return listEntries(language).filter(([, text]) => pattern.test(text));
}

describe("locales", () => {
  it.each(TRANSLATED_LANGUAGES)("%s has exactly the keys of en", (language) => {
    expect(listKeys(language)).toEqual(listKeys("en"));
  });

  it.each(TRANSLATED_LANGUAGES)("%s has the placeholders of en in each string", (language) => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey("en"));
  });

  it.each(LANGUAGES)("%s has no empty string", (language) => {
    expect(findMatchingEntries(language, /^\s*$/)).toEqual([]);
  });

  it.each(LANGUAGES)("%s has no U+202F, U+2192 or U+207B, which Nunito lacks", (language) => {
    expect(findMatchingEntries(language, MISSING_GLYPH_PATTERN)).toEqual([]);
  });

  it("fr has U+00A0 before double punctuation and percent signs, and inside guillemets", () => {
    expect(findMatchingEntries("fr", FRENCH_PUNCTUATION_WITHOUT_NO_BREAK_SPACE_PATTERN)).toEqual([]);
  });

  it("app.config.ts declares a native locale for exactly the app's languages", () => {
    expect(Object.keys(appConfig.locales ?? {}).sort()).toEqual([...LANGUAGES].sort());
  });
});
