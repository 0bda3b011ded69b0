// Fails if a bundle of `npm run build:native` contains a module from a development directory.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const BUNDLE_DIRECTORY = path.join(__dirname, "../dist/_expo/static/js");
/** The source maps name each module by its path from the repository root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|benchmarks)\//;
const APP_SOURCE_PATTERN = /^\/?src\/register-app\.tsx$/;

function readBundleSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources);
}

for (const platform of ["ios", "android"]) {
  const sources = readBundleSources(platform);
  // Without this, a change in the format of the paths would let every bundle pass.
  assert.ok(
    sources.some((source) => APP_SOURCE_PATTERN.test(source)),
    `No source of the ${platform} bundle matches ${APP_SOURCE_PATTERN}.`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.ok(
    developmentSources.length === 0,
    `The ${platform} bundle contains ${developmentSources.join(", ")}.`,
  );
  console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
}
