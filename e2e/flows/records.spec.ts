import { expect, test } from "@playwright/test";
import { expectText, getControl, pressControl, saveReading, shareFile, swipeLeft } from "../actions";

const PNG_WIDTH_OFFSET = 16;

test("a saved reading is in History after a reload", async ({ page }) => {
  await page.goto("/");
  await saveReading(page, "Footsteps upstairs");

  await page.reload();
  await pressControl(page, "History", "tab");

  await expect(getControl(page, /^Footsteps upstairs/)).toBeVisible();
});

test("a swiped and deleted reading is gone after a reload", async ({ page }) => {
  await page.goto("/");
  await saveReading(page, "Drilling");
  await pressControl(page, "History", "tab");

  await swipeLeft(page, getControl(page, /^Drilling/));
  await page.getByText("Delete", { exact: true }).click();
  await expectText(page, "Delete this reading?");
  await pressControl(page, "Delete");
  await expectText(page, "Deleted");
  await page.reload();

  await expectText(page, "No saved readings yet.");
});

test("the card of the Meter is shared as a PNG at least 1080 px wide", async ({ page }) => {
  await page.goto("/?scenario=quiet");
  await pressControl(page, "Share card");
  await expectText(page, "Indicative reading, not an official measurement");

  const { fileName, bytes } = await shareFile(page, "Share");

  expect(fileName).toMatch(/^thrum-\d{4}-\d\d-\d\d-\d{4}\.png$/);
  expect(bytes.subarray(1, 4).toString()).toBe("PNG");
  expect(bytes.readUInt32BE(PNG_WIDTH_OFFSET)).toBeGreaterThanOrEqual(1080);
});

test("the CSV is shared as UTF-8 with a byte order mark", async ({ page }) => {
  await page.goto("/history?scenario=one-record");
  await pressControl(page, "Export");
  await pressControl(page, "Export CSV", "radio");

  const { bytes } = await shareFile(page, "Share CSV");

  expect(bytes.toString()).toMatch(/^\uFEFFcreatedAt,mode,.*\r\n.*,"Footsteps upstairs"$/);
});

test("a record's graph shows the value under the finger", async ({ page }) => {
  await page.goto("/record/sample-0?scenario=one-record");

  await page
    .getByRole("img", { name: /^Graph of/ })
    .last()
    .hover();
  await page.mouse.down();

  await expectText(page, /^\d\d\.\d dB\(A\) · 0:(29|30)$/);
});
