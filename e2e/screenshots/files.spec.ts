import { mkdir, writeFile } from "node:fs/promises";
import { expect, type Page, test } from "@playwright/test";
import de from "@/i18n/locales/de.json";
import en from "@/i18n/locales/en.json";
import ja from "@/i18n/locales/ja.json";
import { pressControl, shareFile } from "../actions";

async function printDiary(page: Page, scenario: string, name: string, strings = en): Promise<void> {
  await page.goto(`/export?scenario=${scenario}`);
  await pressControl(page, strings.history.all, "radio");
  const { bytes } = await shareFile(page, strings.export.shareDiary);
  const printPage = await page.context().newPage();
  await printPage.setContent(bytes.toString());
  await expect(printPage.getByRole("table").first()).toBeVisible();
  await printPage.pdf({ path: `screenshots/diary-${name}.pdf`, preferCSSPageSize: true });
}

for (const [name, scenario] of Object.entries({ 1: "one-record", 30: "records", 500: "500-records" })) {
  test(`diary of ${name}`, ({ page }) => printDiary(page, scenario, name));
}

for (const [locale, strings] of Object.entries({ "en-US": en, "de-DE": de, "ja-JP": ja })) {
  test.describe(locale, () => {
    test.use({ locale });
    test("diary", ({ page }) => printDiary(page, "records", locale, strings));
  });
}

test("shared card", async ({ page }) => {
  await page.goto("/card?id=sample-0&scenario=records");
  const { bytes } = await shareFile(page, "Share");
  await mkdir("screenshots", { recursive: true });
  await writeFile("screenshots/card-shared-file.png", bytes);
  expect(bytes.length).toBeGreaterThan(0);
});
