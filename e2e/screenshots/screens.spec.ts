import { expect, type Page, test } from "@playwright/test";
import { type ScreenState, SMALL_PHONE_STATES, STATES } from "./states";

/** Longer than the colour cross-fade and the rise of a sheet, and shorter than a toast. */
const ANIMATION_MS = 1300;

async function captureState(page: Page, { name, url, reachState }: ScreenState, suffix: string): Promise<void> {
  await page.goto(url);
  await expect(page.getByRole("button").first()).toBeAttached();
  await reachState?.(page);
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({ path: `screenshots/${name}-${suffix}.png` });
}

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });
    for (const state of STATES) test(state.name, ({ page }) => captureState(page, state, colorScheme));
  });
}

for (const locale of ["de-DE", "ja-JP"]) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 360, height: 640 } });
    for (const state of SMALL_PHONE_STATES) test(state.name, ({ page }) => captureState(page, state, locale));
  });
}
