import { router } from "expo-router";

/** Closes the current screen. One that was opened by a link has nothing under it, and gives way to the Meter. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
