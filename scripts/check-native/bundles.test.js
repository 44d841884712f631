const assert = require("node:assert/strict");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { before, describe, test } = require("node:test");

const { createScratchDirectory, PROJECT_ROOT, runExpo } = require("./expo-cli");

const HERMES_MAGIC_HEX = "c61fbc03c103191f";
// The Hermes compiler has no binary for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

const PLATFORMS = ["android", "ios"];

/** Resolves to the bundle's path. */
async function exportBundle(platform) {
  const outputDirectory = createScratchDirectory();
  const workerCount = Math.ceil(os.availableParallelism() / PLATFORMS.length);
  const options = ["--output-dir", outputDirectory, "--max-workers", String(workerCount)];
  if (!HAS_HERMES_COMPILER) options.push("--no-bytecode");
  await runExpo(["export", "--source-maps", "--platform", platform, ...options], PROJECT_ROOT);

  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, "metadata.json")));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

describe("release bundles", () => {
  let bundlePaths;

  before(async () => {
    // One export of both platforms would run the single-threaded Hermes compiler twice in turn.
    bundlePaths = await Promise.all(PLATFORMS.map(exportBundle));
  });

  for (const [index, platform] of PLATFORMS.entries()) {
    test(`${platform} compiles to Hermes bytecode`, { skip: !HAS_HERMES_COMPILER }, () => {
      assert.equal(fs.readFileSync(bundlePaths[index]).toString("hex", 0, 8), HERMES_MAGIC_HEX);
    });

    test(`${platform} holds the app and nothing from dev, test, e2e or bench`, () => {
      const { sources } = JSON.parse(fs.readFileSync(`${bundlePaths[index]}.map`));

      assert.ok(sources.includes("/src/device/index.ts"), "Expected paths relative to the root.");
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\./.test(source)),
        [],
      );
    });
  }
});
