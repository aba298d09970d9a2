import type { ExpoConfig } from "expo/config";
import englishLocale from "./assets/locales/en.json";

const APP_IDENTIFIER = "app.thrum.meter";
/** The files in assets/locales/ other than English are machine-translated. */
const LANGUAGES = ["en", "de", "es", "fr", "pt-BR", "ja", "ko"];

const ANDROID_PERMISSIONS = [
  "android.permission.RECORD_AUDIO",
  "android.permission.VIBRATE",
  // Without it, expo-sensors samples at about 5 Hz on Android 12 and later.
  "android.permission.HIGH_SAMPLING_RATE_SENSORS",
];

/** Merged in by Expo's template and by libraries, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.ACTIVITY_RECOGNITION",
  "android.permission.MODIFY_AUDIO_SETTINGS",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WAKE_LOCK",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

/** Left to development builds, for Metro and the developer tools. */
const DEVELOPMENT_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

/** `repositoryPath` is the relative path from the Expo project root to this directory. */
export function createAppConfig(repositoryPath: string): ExpoConfig {
  const assetsPath = `${repositoryPath}/assets`;
  const pluginsPath = `${repositoryPath}/plugins`;

  return {
    name: "Thrum",
    slug: "thrum",
    scheme: "thrum",
    version: "1.0.0",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetsPath}/icon.png`,
    locales: Object.fromEntries(LANGUAGES.map((language) => [language, `${assetsPath}/locales/${language}.json`])),
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      supportsTablet: false,
      config: { usesNonExemptEncryption: false },
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: APP_IDENTIFIER,
      allowBackup: true,
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        backgroundImage: `${assetsPath}/android-icon-background.png`,
        foregroundImage: `${assetsPath}/android-icon-foreground.png`,
        monochromeImage: `${assetsPath}/android-icon-monochrome.png`,
      },
    },
    plugins: [
      "expo-router",
      [
        "expo-audio",
        { microphonePermission: englishLocale.ios.NSMicrophoneUsageDescription, enableBackgroundPlayback: false },
      ],
      // The accelerometer raises no prompt, but the App Store requires the text because the library links the pedometer.
      ["expo-sensors", { motionPermission: englishLocale.ios.NSMotionUsageDescription }],
      // With enforced contrast, Android lights a strip behind its buttons, which would glow all night under Monitor.
      ["expo-navigation-bar", { enforceContrast: false }],
      ["expo-localization", { supportedLocales: LANGUAGES }],
      [
        "expo-splash-screen",
        {
          image: `${assetsPath}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: "#F7F2E9",
          dark: { image: `${assetsPath}/splash-icon.png`, backgroundColor: "#1B1815" },
        },
      ],
      [`${pluginsPath}/withAsyncStorageLimit`, { sizeMb: 64 }],
      [`${pluginsPath}/withReleaseBlockedPermissions`, { permissions: DEVELOPMENT_ANDROID_PERMISSIONS }],
    ],
  };
}

export default createAppConfig(".");
