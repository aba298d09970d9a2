import type { Page } from "@playwright/test";
import { expectText, getControl, pressControl, swipeLeft } from "../actions";

export interface ScreenState {
  /** `<screen>-<state>`. */
  name: string;
  url: string;
  reachState?: (page: Page) => Promise<void>;
}

const LONG_NOTE = "Heavy steps and dragged furniture above the bedroom, from one end of the flat to the other. ".repeat(
  3,
);

const createMeterState = (state: string, scenario: string, reachState?: ScreenState["reachState"]): ScreenState => ({
  name: `meter-${state}`,
  url: `/?scenario=${scenario}`,
  reachState,
});
const pressAfterLeadIn = (name: string) => async (page: Page) => {
  await expectText(page, /1:\d\d/);
  await pressControl(page, name);
};
const scrollToText = (text: string | RegExp) => (page: Page) =>
  page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: "center" }));

async function typeNote(page: Page, note: string): Promise<void> {
  await pressAfterLeadIn("Save")(page);
  await page.getByLabel("Note").fill(note);
}

async function saveNote(page: Page): Promise<void> {
  await typeNote(page, "Footsteps upstairs");
  await pressControl(page, "Save");
}

async function measureZero(page: Page, expectedText: RegExp): Promise<void> {
  await pressControl(page, "Measure zero");
  await expectText(page, expectedText);
  await scrollToText("Vibration zero")(page);
}

const swipeRow = (page: Page) => swipeLeft(page, getControl(page, /Washing machine.*0:24/));

export const STATES: ScreenState[] = [
  createMeterState("starting", "starting"),
  ...["quiet", "moderate", "loud", "harmful", "dangerous"].map((band) => createMeterState(band, band)),
  createMeterState("paused", "loud", pressAfterLeadIn("Pause")),
  createMeterState("limit-reached", "dangerous,limit-reached"),
  createMeterState("outside-reliable-range", "silent"),
  createMeterState("overloaded", "overloaded"),
  createMeterState("microphone-off", "microphone-off"),
  createMeterState("microphone-unavailable", "microphone-unavailable", (page) =>
    expectText(page, "Microphone unavailable"),
  ),
  createMeterState("vibration", "washing-machine"),
  createMeterState("vibration-over-action-value", "tractor"),
  createMeterState("hold-still", "hand-held"),
  createMeterState("both", "loud,washing-machine,both"),
  createMeterState("both-microphone-off", "washing-machine,both,microphone-off"),
  createMeterState("no-accelerometer", "moderate,no-accelerometer"),
  createMeterState("ad-slot", "moderate,ad"),
  createMeterState("spectrum", "hum", pressAfterLeadIn("Show spectrum")),
  createMeterState("calibration-cleared", "quiet,other-phone"),
  { name: "permission-first-request", url: "/?scenario=first-launch" },

  { name: "save-empty", url: "/?scenario=quiet", reachState: pressAfterLeadIn("Save") },
  {
    name: "save-note-and-tags",
    url: "/?scenario=quiet",
    async reachState(page) {
      await typeNote(page, "Footsteps upstairs");
      await pressControl(page, "Add details");
      for (const chip of ["Footsteps", "Bedroom", "Woke me up"]) await pressControl(page, chip, "checkbox");
    },
  },
  { name: "save-over-200-characters", url: "/?scenario=quiet", reachState: (page) => typeNote(page, LONG_NOTE) },
  { name: "save-storage-full", url: "/?scenario=quiet,storage-full", reachState: saveNote },
  { name: "save-saved-toast", url: "/?scenario=quiet", reachState: saveNote },

  ...Object.entries({ sound: 0, vibration: 1, both: 3, "200-character-note": 5, overloaded: 6 }).map(
    ([state, index]) => ({
      name: `card-${state}`,
      url: `/card?id=sample-${index}&scenario=records`,
    }),
  ),
  {
    name: "card-sharing-failed",
    url: "/card?id=sample-0&scenario=records,capture-fails",
    reachState: (page) => pressControl(page, "Share"),
  },

  { name: "history-loading", url: "/history?scenario=records,slow-storage" },
  { name: "history-empty", url: "/history?scenario=steady" },
  { name: "history-populated", url: "/history?scenario=records" },
  {
    name: "history-filter-without-matches",
    url: "/history?scenario=one-record",
    reachState: (page) => pressControl(page, "Vibration", "radio"),
  },
  { name: "history-row-swiped", url: "/history?scenario=records", reachState: swipeRow },
  {
    name: "history-delete-confirmation",
    url: "/history?scenario=records",
    async reachState(page) {
      await swipeRow(page);
      await page.getByText("Delete").nth(1).click();
    },
  },
  { name: "history-unreadable-records", url: "/history?scenario=records,unreadable-record" },
  {
    name: "history-export-sheet",
    url: "/history?scenario=records",
    reachState: (page) => pressControl(page, "Export"),
  },
  {
    name: "history-export-selection",
    url: "/history?scenario=records",
    async reachState(page) {
      await pressControl(page, "Export");
      await pressControl(page, "Choose readings");
      await page
        .getByRole("checkbox", { name: /Concert/ })
        .first()
        .click();
    },
  },

  ...Object.entries({ sound: 2, vibration: 1, both: 3 }).map(([state, index]) => ({
    name: `record-${state}`,
    url: `/record/sample-${index}?scenario=records`,
  })),
  { name: "record-both-end", url: "/record/sample-3?scenario=records", reachState: scrollToText("Measured with") },
  {
    name: "record-editing-the-note",
    url: "/record/sample-4?scenario=records",
    reachState: (page) => pressControl(page, "Edit note and details"),
  },
  { name: "record-not-found", url: "/record/unknown?scenario=records" },

  { name: "exposure-nothing-measured", url: "/exposure?scenario=microphone-off" },
  { name: "exposure-partial-dose", url: "/exposure?scenario=partial-dose" },
  { name: "exposure-over-the-limit", url: "/exposure?scenario=limit-reached" },
  { name: "exposure-end", url: "/exposure?scenario=partial-dose", reachState: scrollToText(/are for adults/) },
  {
    name: "exposure-reset-confirmation",
    url: "/exposure?scenario=partial-dose",
    reachState: (page) => pressControl(page, "Reset today"),
  },

  { name: "settings-default", url: "/settings?scenario=steady" },
  { name: "settings-end", url: "/settings?scenario=steady", reachState: scrollToText("Privacy") },
  {
    name: "settings-measuring-zero",
    url: "/settings?scenario=steady",
    reachState: (page) => measureZero(page, /Do not touch/),
  },
  {
    name: "settings-zero-failed",
    url: "/settings?scenario=washing-machine",
    reachState: (page) => measureZero(page, /is vibrating/),
  },
  { name: "settings-zero-stored", url: "/settings?scenario=calibrated", reachState: scrollToText("Vibration zero") },
  {
    name: "settings-language-list",
    url: "/settings?scenario=steady",
    reachState: (page) => pressControl(page, "Language"),
  },
  {
    name: "settings-guided-calibration",
    url: "/settings?scenario=steady",
    async reachState(page) {
      await pressControl(page, "Match a reference meter");
      await pressControl(page, "Start");
    },
  },
  {
    name: "settings-guided-calibration-entry",
    url: "/settings?scenario=steady",
    async reachState(page) {
      await pressControl(page, "Match a reference meter");
      await pressControl(page, "Start");
      await page.getByRole("textbox", { name: /meter’s reading/ }).fill("45");
      await pressControl(page, "Set offset");
    },
  },

  { name: "monitor-set-up", url: "/monitor?scenario=steady" },
  {
    name: "monitor-running",
    url: "/monitor?scenario=time-lapse",
    async reachState(page) {
      await pressControl(page, "Start monitoring");
      await expectText(page, /^[4-9]$/);
    },
  },
  { name: "monitor-review-offer", url: "/?scenario=quiet,drafts" },
  {
    name: "monitor-review",
    url: "/?scenario=quiet,drafts",
    async reachState(page) {
      await expectText(page, /Monitor noted/);
      await pressControl(page, "Review incidents");
      await pressControl(page, / 3 s/, "checkbox");
    },
  },
  {
    name: "monitor-review-without-incidents",
    url: "/monitor?scenario=time-lapse,steady",
    async reachState(page) {
      await pressControl(page, "Start monitoring");
      await expectText(page, /counts above/);
      await pressControl(page, "Stop and review");
    },
  },

  { name: "error-boundary", url: "/?scenario=error" },
];

/** The main screens, reached by URL alone so that they work in any language. */
export const SMALL_PHONE_STATES: ScreenState[] = [
  createMeterState("harmful", "harmful,ad"),
  createMeterState("vibration", "tractor,ad"),
  createMeterState("both", "harmful,washing-machine,both,ad"),
  createMeterState("both-hold-still", "overloaded,hand-held,both,ad"),
  { name: "permission-first-request", url: "/?scenario=first-launch" },
  { name: "save-details", url: "/edit-record?id=sample-4&scenario=records" },
  { name: "card-both", url: "/card?id=sample-3&scenario=records" },
  { name: "history-populated", url: "/history?scenario=records" },
  { name: "history-export-sheet", url: "/export?scenario=records" },
  { name: "record-sound", url: "/record/sample-2?scenario=records" },
  { name: "exposure-partial-dose", url: "/exposure?scenario=partial-dose" },
  { name: "settings-default", url: "/settings?scenario=calibrated" },
  { name: "monitor-set-up", url: "/monitor?scenario=steady,both" },
  { name: "monitor-review", url: "/review?scenario=drafts" },
];
