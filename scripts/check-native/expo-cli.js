const { execFile } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { promisify } = require("node:util");

const PROJECT_ROOT = path.join(__dirname, "../..");
const PREBUILD_INPUTS = [
  "app.config.js",
  "app.json",
  "package.json",
  "assets",
  "plugins",
  "targets",
];
const APPLE_TEAM_ID = "TEAMID1234";

/** The directory is deleted when the process exits. */
function createScratchDirectory() {
  const directory = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), "check-native-")));
  process.on("exit", () => fs.rmSync(directory, { recursive: true }));
  return directory;
}

function runExpo(commandArguments, projectDirectory) {
  const script = path.join(PROJECT_ROOT, "scripts/expo-offline.js");
  return promisify(execFile)(process.execPath, [script, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, APPLE_TEAM_ID, CI: "1" },
  });
}

/** Prebuild edits package.json, so it runs on a copy. Resolves to the native project's directory. */
async function prebuildProject(platform) {
  const directory = createScratchDirectory();
  for (const name of PREBUILD_INPUTS)
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  fs.symlinkSync(
    path.join(PROJECT_ROOT, "node_modules"),
    path.join(directory, "node_modules"),
    "junction",
  );
  await runExpo(["prebuild", "--no-install", "--platform", platform], directory);
  return path.join(directory, platform);
}

module.exports = { APPLE_TEAM_ID, createScratchDirectory, prebuildProject, PROJECT_ROOT, runExpo };
