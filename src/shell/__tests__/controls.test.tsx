import { screen } from "@testing-library/react-native";
import { storeSampleRecords } from "@dev/samples/seed";
import { renderApp } from "@dev/testing/renderApp";

const SCREEN_CONTROLS: [url: string, namesByRole: Record<string, string[]>][] = [
  [
    "/",
    {
      button: ["Show spectrum", "Monitor", "Reset statistics", "Pause", "Save", "Share card"],
      radio: ["Sound", "Vibration", "Both"],
    },
  ],
  ["/history", { button: ["Export"], radio: ["All", "Sound", "Vibration", "Both"] }],
  ["/record/sample-0", { button: ["Back", "Delete", "Edit note and details", "Share card"] }],
  ["/record/unknown", { button: ["Back", "Open History"] }],
  ["/card?id=sample-0", { button: ["Close", "Share"] }],
  [
    "/edit-record?id=sample-0",
    {
      button: ["Close", "Cancel", "Save"],
      checkbox: [
        ...["Footsteps", "Road works", "Voices", "Machine", "Music", "Dog"],
        ...["Bedroom", "Living room", "Kitchen", "Child’s room", "Study", "Other room"],
        ...["Woke me up", "Could not sleep", "Could not work", "Could not relax"],
      ],
    },
  ],
  [
    "/export",
    {
      button: ["Close", "Choose readings", "Share diary"],
      radio: ["Noise diary (PDF)", "Export CSV", "7 days", "14 days", "28 days", "All"],
    },
  ],
  ["/exposure", { button: ["Reset today"] }],
  [
    "/settings",
    {
      button: [
        ...["Decrease offset", "Increase offset", "Match a reference meter", "Measure zero", "Clear", "Language"],
        ...["Night starts earlier", "Night starts later", "Night ends earlier", "Night ends later"],
      ],
      radio: ["NIOSH", "OSHA", "A", "C", "Z", "Fast", "Slow", "System", "Light", "Dark"],
    },
  ],
  [
    "/language",
    {
      button: ["Close", "Done"],
      radio: ["System", "English", "Deutsch", "Español", "Français", "Português (Brasil)", "日本語", "한국어"],
    },
  ],
  ["/calibrate", { button: ["Close", "Cancel", "Start"] }],
  ["/monitor", { button: ["Close", "Decrease margin", "Increase margin", "Start monitoring"] }],
];

function findMissingControls(namesByRole: Record<string, string[]>): string[] {
  return Object.entries(namesByRole).flatMap(([role, names]) =>
    names.filter((name) => screen.queryByRole(role, { name }) === null).map((name) => `${role} ${name}`),
  );
}

it.each(SCREEN_CONTROLS)("exposes the controls of %s by role and name", async (url, namesByRole) => {
  await renderApp({ url, prepare: (services) => storeSampleRecords(services, 1) });

  expect(findMissingControls(namesByRole)).toEqual([]);
});
