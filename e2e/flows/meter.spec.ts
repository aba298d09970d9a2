import { expect, type Page, test } from "@playwright/test";
import { expectText, getControl, pressControl } from "../actions";

const MIN_TARGET_SIZE = 44;

test("the first launch asks for the microphone and then measures", async ({ page }) => {
  await page.goto("/?scenario=first-launch,harmful");

  await pressControl(page, "Allow");

  await expectText(page, "Harmful · like a lawnmower");
});

test("the app requests nothing from another host", async ({ page, baseURL }) => {
  const origins = new Set<string>();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));

  await page.goto("/");
  for (const tab of ["History", "Exposure", "Settings"]) await pressControl(page, tab, "tab");

  expect([...origins]).toEqual([baseURL]);
});

/** Returns how far the tallest content overflows its scroll view. */
function getScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll("div")].filter(
      (view) => getComputedStyle(view).overflowY === "auto",
    );
    return Math.max(...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

test.describe("on a 360×640 phone with a status bar", () => {
  test.use({ viewport: { width: 360, height: 640 - 24 } });

  for (const scenario of [
    "harmful",
    "overloaded",
    "tractor",
    "harmful,washing-machine,both",
    "loud,tractor,both",
    "harmful,hand-held,both",
  ]) {
    test(`the Meter fits with the ad slot in the scenario ${scenario}`, async ({ page }) => {
      await page.goto(`/?scenario=${scenario},ad`);
      await expect(getControl(page, "Reset statistics")).toContainText("1:");

      expect(await getScrollOverflow(page)).toBe(0);
    });
  }

  for (const path of ["/", "/history", "/exposure", "/settings", "/export", "/edit-record", "/monitor", "/language"]) {
    test(`every control on ${path} is at least 44 points wide and high`, async ({ page }) => {
      await page.goto(`${path}?id=sample-0&scenario=records`);
      await expect(page.getByRole("button").first()).toBeAttached();

      const smallControls = await page
        .locator("[role=button],[role=radio],[role=tab],[role=checkbox],input")
        .evaluateAll(
          (controls: HTMLElement[], minSize) =>
            controls
              .filter(
                (control) => control.offsetWidth > 0 && Math.min(control.offsetWidth, control.offsetHeight) < minSize,
              )
              .map((control) => control.ariaLabel ?? control.textContent),
          MIN_TARGET_SIZE,
        );

      expect(smallControls).toEqual([]);
    });
  }
});
