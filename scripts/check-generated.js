// Fails if the message catalogue or the migrations are out of date, and leaves them updated.
const { execSync } = require("node:child_process");
const { readdirSync, readFileSync } = require("node:fs");

const GENERATORS = {
  messages: () => readFileSync("src/locales/en/messages.po", "utf8"),
  migration: () => readdirSync("src/db/migrations").join(),
};

for (const [script, readOutput] of Object.entries(GENERATORS)) {
  const previousOutput = readOutput();
  execSync(`npm run ${script}`);
  if (readOutput() !== previousOutput) {
    console.error(`"npm run ${script}" changed its output. Review the change and commit it.`);
    process.exitCode = 1;
  }
}
