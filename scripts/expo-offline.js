// Runs the Expo CLI without network access. A script sets the variables on Windows too.
process.env.EXPO_OFFLINE = "1";
process.env.EXPO_NO_TELEMETRY = "1";
process.env.EXPO_UNSTABLE_HEADLESS = "1";

require("expo/bin/cli");
