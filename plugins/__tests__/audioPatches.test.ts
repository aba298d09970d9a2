import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { Platform } from "react-native";

const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../..");

function readAudioSource(relativePath: string): string {
  return fs.readFileSync(path.join(REPOSITORY_DIRECTORY, "node_modules/expo-audio", relativePath), "utf8");
}

it("captures from the VOICE_RECOGNITION source on Android", () => {
  const source = readAudioSource("android/src/main/java/expo/modules/audio/AudioStream.kt");

  expect(source.match(/AudioSource\.\w+/g)).toEqual(["AudioSource.VOICE_RECOGNITION"]);
});

it("allows haptics during capture on iOS", () => {
  expect(readAudioSource("ios/AudioStream.swift")).toMatch(
    /setCategory\(.*\)\s+try\? session\.setAllowHapticsAndSystemSoundsDuringRecording\(true\)/,
  );
});

it("compiles expo-audio instead of linking its unpatched binary", () => {
  const platform = Platform.OS === "ios" ? "apple" : "android";

  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/autolinking"), "resolve", "--platform", platform, "--json"],
    { cwd: REPOSITORY_DIRECTORY, encoding: "utf8" },
  );

  expect(JSON.parse(output)).toHaveProperty("configuration.buildFromSource", expect.arrayContaining(["expo-audio"]));
});
