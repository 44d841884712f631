const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { before, describe, test } = require("node:test");

const { createScratchDirectory, PROJECT_ROOT, runExpo } = require("./expo-cli");

const HERMES_MAGIC_HEX = "c61fbc03c103191f";
// The Hermes compiler has no binary for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

describe("release bundles", () => {
  const outputDirectory = createScratchDirectory();
  const readOutput = (name) => fs.readFileSync(path.join(outputDirectory, name));
  const getBundleName = (platform) =>
    JSON.parse(readOutput("metadata.json")).fileMetadata[platform].bundle;

  before(async () => {
    const options = ["--source-maps", "--output-dir", outputDirectory];
    if (!HAS_HERMES_COMPILER) options.push("--no-bytecode");
    await runExpo(
      ["export", "--platform", "android", "--platform", "ios", ...options],
      PROJECT_ROOT,
    );
  });

  for (const platform of ["android", "ios"]) {
    test(`${platform} compiles to Hermes bytecode`, { skip: !HAS_HERMES_COMPILER }, () => {
      assert.equal(readOutput(getBundleName(platform)).toString("hex", 0, 8), HERMES_MAGIC_HEX);
    });

    test(`${platform} holds the app and nothing from dev, test, e2e or bench`, () => {
      const { sources } = JSON.parse(readOutput(`${getBundleName(platform)}.map`));

      assert.ok(sources.includes("/src/device/index.ts"), "Expected paths relative to the root.");
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\./.test(source)),
        [],
      );
    });
  }
});
