import { readFileSync } from "node:fs";
import { extname } from "node:path";
import { parseArgs } from "node:util";
import { analyzeSound } from "./analyzeSound";
import { analyzeVibration } from "./analyzeVibration";

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function analyzeFile(filePath: string, zeroSec: number) {
  const extension = extname(filePath).toLowerCase();
  if (extension === ".wav") return analyzeSound(readFileSync(filePath));
  if (extension === ".csv") return analyzeVibration(readFileSync(filePath, "utf8"), zeroSec);
  throw new Error(`Expected the extension .wav or .csv, but found "${extension}".`);
}

const { values, positionals: filePaths } = parseArgs({
  options: { "zero-sec": { type: "string", default: "0" } },
  allowPositionals: true,
});
const zeroSec = Number(values["zero-sec"]);
if (filePaths.length === 0) exitWithError("Usage: npm run analyze -- [--zero-sec N] FILE...");
if (!(zeroSec >= 0)) exitWithError(`Expected --zero-sec of 0 or more, but found "${values["zero-sec"]}".`);

for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify(analyzeFile(filePath, zeroSec)));
  } catch (error) {
    exitWithError(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
  }
}
