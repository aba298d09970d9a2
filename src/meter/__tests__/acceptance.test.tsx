import { getSoundReadout, renderApp } from "@dev/testing/renderApp";

it("acceptance 1: a fresh install shows a live level within 1 s", async () => {
  await renderApp({ levelDb: 62 });

  expect(getSoundReadout()).toHaveTextContent(/^62\.0dB\(A\)/);
});
