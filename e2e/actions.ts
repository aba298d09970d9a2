import { readFile } from "node:fs/promises";
import { expect, type Locator, type Page } from "@playwright/test";

type Role = Parameters<Page["getByRole"]>[0];

/** Returns the control of that name on the topmost screen. */
export function getControl(page: Page, name: string | RegExp, role: Role = "button"): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export async function pressControl(page: Page, name: string | RegExp, role: Role = "button"): Promise<void> {
  await getControl(page, name, role).click();
}

export async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error("The row to swipe is not visible.");
  const centerY = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 40, centerY);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 160, centerY, { steps: 12 });
  await page.mouse.up();
}

/** Presses a share button, which downloads in the browser, and returns the file. */
export async function shareFile(page: Page, buttonName: string): Promise<{ fileName: string; bytes: Buffer }> {
  const downloadEvent = page.waitForEvent("download");
  await pressControl(page, buttonName);
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function saveReading(page: Page, note: string): Promise<void> {
  await pressControl(page, "Save");
  await page.getByRole("textbox", { name: "Note" }).fill(note);
  await pressControl(page, "Save");
  await expect(page.getByRole("textbox", { name: "Note" })).toBeHidden();
}
