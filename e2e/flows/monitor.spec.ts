import { expect, test } from "@playwright/test";
import { expectText, pressControl, shareFile } from "../actions";

test("the incidents of a Monitor run reach the shared diary with their note", async ({ page }) => {
  const note = '<b>loud</b> & "late"';
  await page.goto("/?scenario=time-lapse");
  await pressControl(page, "Monitor");
  await pressControl(page, "Start monitoring");
  await expectText(page, /^([2-9]|\d\d)$/);
  await pressControl(page, "Stop and review");
  await pressControl(page, /^Save \d+ readings$/);
  const incidentCount = Number(/\d+/.exec(await page.getByRole("heading", { name: /^Save \d+/ }).innerText()));
  await page.getByRole("textbox", { name: "Note" }).fill(note);
  await pressControl(page, "Woke me up", "checkbox");
  await pressControl(page, "Save");
  await pressControl(page, "Export");

  const { bytes } = await shareFile(page, "Share diary");

  const diary = await page.context().newPage();
  await diary.setContent(bytes.toString());
  await expect(diary.getByRole("row").filter({ hasText: note }).filter({ hasText: "Woke me up" })).toHaveCount(
    incidentCount,
  );
});
