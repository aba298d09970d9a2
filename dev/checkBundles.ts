import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const BUNDLE_DIRECTORY = "dist/_expo/static/js";
const PLATFORMS = ["ios", "android"];
const MAX_BYTECODE_BYTES = 5_500_000;

/** Checks the production export of one platform, and returns what is wrong with it. */
function checkBundle(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  if (!bundleName) return [`${directory} holds no Hermes bytecode.`];

  const bundlePath = path.join(directory, bundleName);
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as { sources: string[] };
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} modules`);

  const problems = sources
    .filter((source) => /^\/?(dev|e2e)\//.test(source) || /^\/?src\/.*__tests__/.test(source))
    .map((source) => `${platform} bundles the development file ${source}.`);
  // This also proves that the paths above have the form that the pattern expects.
  if (!sources.includes("/src/device/microphone.ts")) problems.push(`${platform} lacks /src/device/microphone.ts.`);
  if (size > MAX_BYTECODE_BYTES) problems.push(`${platform} has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  return problems;
}

const problems = PLATFORMS.flatMap(checkBundle);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
