import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { AndroidConfig } from "expo/config-plugins";
import { Platform } from "react-native";

const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../..");
const LANGUAGES = ["en", "de", "es", "fr", "pt-BR", "ja", "ko"];

let projectDirectory: string;

function readProjectFile(relativePath: string): string {
  return fs.readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

// Each Jest preset generates and inspects the native project of its own platform.
beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "thrum-prebuild-"));
  for (const name of ["package.json", "app.config.ts", "assets", "plugins"]) {
    fs.cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "prebuild", "--no-install", "--platform", Platform.OS],
    { cwd: projectDirectory, env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

function readAppManifest(sourceSet: string) {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, `android/app/src/${sourceSet}/AndroidManifest.xml`),
  );
}

function readLibraryManifests() {
  const lockfile = JSON.parse(fs.readFileSync(path.join(REPOSITORY_DIRECTORY, "package-lock.json"), "utf8")) as {
    packages: Record<string, unknown>;
  };
  const manifestPaths = Object.keys(lockfile.packages)
    .map((packagePath) => path.join(REPOSITORY_DIRECTORY, packagePath, "android/src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

/** Returns the manifests that Gradle merges, from the lowest priority to the highest, without those of Maven artifacts. */
async function readManifests(buildType: "debug" | "release") {
  return [...(await readLibraryManifests()), await readAppManifest("main"), await readAppManifest(buildType)];
}

async function getMergedPermissions(buildType: "debug" | "release"): Promise<string[]> {
  const permissions = new Set<string>();
  for (const { manifest } of await readManifests(buildType)) {
    for (const { $: attributes } of manifest["uses-permission"] ?? []) {
      if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
      else permissions.add(attributes["android:name"]);
    }
  }
  return [...permissions].sort();
}

if (Platform.OS === "android") {
  it("limits a release to the microphone, haptics and sampling-rate permissions", async () => {
    expect(await getMergedPermissions("release")).toEqual([
      "android.permission.HIGH_SAMPLING_RATE_SENSORS",
      "android.permission.RECORD_AUDIO",
      "android.permission.VIBRATE",
    ]);
  });

  it("keeps INTERNET in a development build", async () => {
    expect(await getMergedPermissions("debug")).toContain("android.permission.INTERNET");
  });

  it("declares no service", async () => {
    const applications = (await readManifests("release")).flatMap(({ manifest }) => manifest.application ?? []);

    expect(applications.flatMap((application) => application.service ?? [])).toEqual([]);
  });

  it("raises the AsyncStorage limit to 64 MB", () => {
    expect(readProjectFile("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });

  it("allows the system backup", async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAppManifest("main"));

    expect(application.$["android:allowBackup"]).toBe("true");
  });

  it.each(LANGUAGES)("offers %s as a per-app language", (language) => {
    expect(readProjectFile("android/app/src/main/res/xml/locales_config.xml")).toContain(`android:name="${language}"`);
  });
} else {
  it("declares no background mode", () => {
    expect(readProjectFile("ios/Thrum/Info.plist")).not.toContain("UIBackgroundModes");
  });

  it("includes AsyncStorage in the system backup", () => {
    expect(readProjectFile("ios/Thrum/Info.plist")).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  });

  describe.each(["NSMicrophoneUsageDescription", "NSMotionUsageDescription"])("%s", (key) => {
    it("replaces the library's default text", () => {
      expect(readProjectFile("ios/Thrum/Info.plist")).toMatch(new RegExp(`<key>${key}</key>\\s*<string>Thrum uses`));
    });

    it.each(LANGUAGES)("exists in %s", (language) => {
      expect(readProjectFile(`ios/Thrum/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(`${key} = "`);
    });
  });
}
