import { useSyncExternalStore } from "react";
import { Observable } from "@/session/Observable";

// Stands in for expo-localization under Jest.

const DEFAULT_LOCALE = { languageTags: ["en-GB"], uses24hourClock: true };
const phoneLocale = new Observable(DEFAULT_LOCALE);

/** Sets the phone's preferred languages, such as `["de-AT"]`. */
export function setPhoneLocale(languageTags: string[], uses24hourClock = true): void {
  phoneLocale.setState({ languageTags, uses24hourClock });
}

export function resetPhoneLocale(): void {
  phoneLocale.setState(DEFAULT_LOCALE);
}

export function getCalendars() {
  return [{ timeZone: "UTC" }];
}

export function useLocales() {
  return useSyncExternalStore(phoneLocale.subscribe, phoneLocale.getState).languageTags.map((languageTag) => {
    const [languageCode, regionCode = null] = languageTag.split("-");
    return { languageTag, languageCode, regionCode };
  });
}

export function useCalendars() {
  return [{ uses24hourClock: useSyncExternalStore(phoneLocale.subscribe, phoneLocale.getState).uses24hourClock }];
}
