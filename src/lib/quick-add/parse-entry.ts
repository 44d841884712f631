import { plural, t } from "@lingui/core/macro";
import { uniqBy } from "es-toolkit";

import { formatInstantDate, formatInstantTime, formatRelativeDate } from "../date/format";
import type { TimeContext } from "../date/time-context";
import { describeRule, describeRuleWithTime } from "../repeat/describe-rule";
import { getNameKey } from "../tags/tag";
import { formatDue } from "../tasks/due";
import { getPriorityName } from "../tasks/priority-name";

import { dropFalsePhrases } from "./disambiguate";
import type { Entry, EntryChip } from "./entry";
import {
  type EntryContext,
  isSchedulePhrase,
  listValues,
  type Phrase,
  removePhrases,
  scanPhrases,
} from "./phrases";
import { resolveSchedule, type Schedule } from "./schedule";

const REMINDER_KEY = "reminder";
/** Longer text cannot leave a valid title, so scanning it on each keystroke would be wasted. */
const MAX_SCANNED_LENGTH = 1000;

function getChipKey({ kind, text }: Phrase): string {
  return `${kind} ${getNameKey(text)}`;
}

/** A task has several labels but one of everything else. The last phrase of a kind wins. */
function dropSupersededPhrases(phrases: Phrase[]): Phrase[] {
  return phrases.filter(
    (phrase) =>
      phrase.kind === "label" || phrase === phrases.findLast(({ kind }) => kind === phrase.kind),
  );
}

/** Together, the chips of `phrases` show all of `schedule` once. */
function describeSchedulePhrase(
  phrase: Phrase,
  phrases: Phrase[],
  { due, rule }: Schedule,
  timeContext: TimeContext,
): string | null {
  const kinds = phrases.map(({ kind }) => kind);
  if (phrase.kind === "repeatEnd") {
    const { untilDate, count } = phrase.value;
    if (count) return plural(count, { one: "Once", other: "# times" });
    const date = formatRelativeDate(untilDate ?? timeContext.today, timeContext);
    return t`Until ${date}`;
  }
  if (phrase.kind === "repeat" && rule) {
    const showsTime = due.dueAt !== null && !kinds.includes("time") && !kinds.includes("date");
    const describe = showsTime ? describeRuleWithTime : describeRule;
    return describe({ ...rule, untilDate: null, count: null }, timeContext);
  }
  if (phrase.kind === "date" && kinds.includes("time") && due.dueAt !== null)
    return formatInstantDate(due.dueAt, timeContext);
  if (phrase.kind === "time" && kinds.includes("date") && due.dueAt !== null)
    return formatInstantTime(due.dueAt, timeContext);
  return formatDue(due, timeContext);
}

function describeMarkerPhrase(phrase: Phrase): string | null {
  if (phrase.kind === "priority") return getPriorityName(phrase.value);
  if (phrase.kind !== "label" && phrase.kind !== "member") return null;
  const { id, name } = phrase.value;
  return id ? name : t`${name} (new)`;
}

/** Parses one line. The words of the chips in `dismissedKeys` stay in the title. */
export function parseEntry(
  text: string,
  context: EntryContext,
  dismissedKeys: string[] = [],
): Entry {
  const { timeContext } = context;
  const candidates = text.length > MAX_SCANNED_LENGTH ? [] : scanPhrases(text, context);
  const stagedPhrases = dropSupersededPhrases(dropFalsePhrases(text, candidates))
    .filter((phrase) => !dismissedKeys.includes(getChipKey(phrase)))
    .filter(
      ({ kind }, _index, others) => kind !== "repeatEnd" || listValues(others, "repeat").length > 0,
    );
  const schedule = resolveSchedule(stagedPhrases, timeContext);
  const phrases = stagedPhrases.filter((phrase) => schedule || !isSchedulePhrase(phrase));

  const chips = uniqBy(phrases, getChipKey).map((phrase): EntryChip => ({
    key: getChipKey(phrase),
    kind: phrase.kind,
    label:
      describeMarkerPhrase(phrase) ??
      (schedule && describeSchedulePhrase(phrase, phrases, schedule, timeContext)) ??
      phrase.text,
  }));
  const dueAt = schedule?.due.dueAt ?? null;
  const canFire = dueAt !== null && (dueAt > timeContext.now || schedule?.rule !== null);
  const hasReminder = canFire && !dismissedKeys.includes(REMINDER_KEY);
  if (hasReminder) chips.push({ key: REMINDER_KEY, kind: "reminder", label: t`Reminder` });

  return {
    title: removePhrases(text, phrases),
    schedule,
    hasReminder,
    labels: listValues(phrases, "label"),
    assignee: listValues(phrases, "member")[0] ?? null,
    priority: listValues(phrases, "priority")[0] ?? null,
    chips,
  };
}
