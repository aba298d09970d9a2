import { createLocalizer } from "@/i18n/createLocalizer";

export const englishLocalizer = createLocalizer({ language: "en", regionCode: "GB", uses24HourClock: true });
