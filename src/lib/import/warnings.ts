import { t } from "@lingui/core/macro";

function getOmissionMessages() {
  return {
    unknownFile: t`Files in the zip that aren't a known export`,
    unreadableItem: t`Items that couldn't be read`,
    undatedItem: t`Items without a readable date`,
    trashed: t`Notes that were in the bin`,
    cancelled: t`Cancelled events`,
    missingImage: t`Photos that are missing or can't be opened`,
    unsupportedMedia: t`Audio, video and other attachments`,
    unsupportedAlarm: t`Reminders that can't be set here`,
    missingHistory: t`Check-ins that are missing from the zip`,
    checklistStyle: t`The colour and pin of checklists`,
  };
}

function getChangeMessages() {
  return {
    unreadableDate: t`Dates that couldn't be read are kept as text`,
    unreadableValue: t`Priorities and statuses that couldn't be read are kept as text`,
    guessedDate: t`Dates without a year are taken as the nearest to today`,
    unknownTimeZone: t`The time zone is unknown, so check these times`,
    unsupportedRule: t`Repeats that can't be set here are kept as text`,
    rangeOverride: t`A change to all later repeats is applied to the first of them only`,
    clampedRule: t`These also repeat on the last day of shorter months`,
    longTitle: t`Long titles are shortened, and kept whole in the text`,
    longText: t`Text that is too long for its item is kept whole in Notes`,
    deepNesting: t`Subtasks of subtasks move up to one level`,
    subtaskDetails: t`Subtasks' dates and details are kept in their task's notes`,
    abandoned: t`Abandoned tasks and archived checklists arrive completed`,
    archived: t`Archived notes arrive with the others`,
    extraCells: t`Cells past the last column are kept as text`,
    habitFrequency: t`These habits arrive as daily, with their rest days skipped`,
    numericHabit: t`Measured habits are checked on the days that met the target`,
    habitDetails: t`Habits' descriptions, amounts and comments are kept in Notes`,
  };
}

export type WarningCode =
  keyof ReturnType<typeof getOmissionMessages> | keyof ReturnType<typeof getChangeMessages>;

/** `title` names the item that the warning is about. */
export type ImportWarning = { code: WarningCode; title: string };
export type WarningGroup = { message: string; titles: string[] };

export function groupWarnings(warnings: ImportWarning[]) {
  const listGroups = (messages: Record<string, string>): WarningGroup[] =>
    Object.entries(messages)
      .map(([code, message]) => ({
        message,
        titles: warnings.filter((warning) => warning.code === code).map(({ title }) => title),
      }))
      .filter(({ titles }) => titles.length > 0);
  return { omissions: listGroups(getOmissionMessages()), changes: listGroups(getChangeMessages()) };
}

/** Returns the codes whose condition holds. */
export function listWarnings(conditions: Partial<Record<WarningCode, boolean>>): WarningCode[] {
  return (Object.keys(conditions) as WarningCode[]).filter((code) => conditions[code]);
}
