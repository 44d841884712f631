const which = require("which");

// The headless shell is the same engine without the browser's interface, so it starts pages faster.
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

function getChromiumLaunchOptions(extraArgs = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  // The preview is served from 127.0.0.1, so the browser needs no DNS.
  return {
    executablePath,
    args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1", ...extraArgs],
  };
}

module.exports = { getChromiumLaunchOptions };
