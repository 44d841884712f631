/** Evaluates the CSV, zip and iCalendar libraries on first use, and not at start-up. */
export function loadCommands() {
  return import("@/commands/other-apps");
}
