import {
  type CalendarDate,
  type DateRange,
  fromEpochDay,
  MAX_DATE,
  toEpochDay,
} from "../date/calendar-date";

import type { RepeatRule } from "./rule";
import { createSequence, type Sequence } from "./sequence";

/** Takes at most one period's steps, whatever the age of the rule. */
function findIndexOnOrAfter(sequence: Sequence, epochDay: number): number {
  let index = sequence.getPeriodStartIndex(epochDay);
  while (sequence.getDay(index) < epochDay) index += 1;
  return index;
}

/** The rule's occurrences are the indexes from `startIndex` up to, but excluding, `endIndex`. */
function resolveBounds(rule: RepeatRule) {
  const sequence = createSequence(rule);
  const startIndex = findIndexOnOrAfter(sequence, toEpochDay(rule.startDate));
  const untilIndex = findIndexOnOrAfter(sequence, toEpochDay(rule.untilDate ?? MAX_DATE) + 1);
  return {
    sequence,
    startIndex,
    endIndex: Math.min(untilIndex, startIndex + (rule.count ?? Infinity)),
  };
}

/** Yields the occurrences on or after `firstDate` in ascending order. */
export function* iterateOccurrences(
  rule: RepeatRule,
  firstDate: CalendarDate,
): Generator<CalendarDate, undefined> {
  const { sequence, startIndex, endIndex } = resolveBounds(rule);
  const firstIndex = Math.max(startIndex, findIndexOnOrAfter(sequence, toEpochDay(firstDate)));
  for (let index = firstIndex; index < endIndex; index += 1) {
    yield fromEpochDay(sequence.getDay(index));
  }
}

export function findOccurrenceOnOrAfter(rule: RepeatRule, date: CalendarDate): CalendarDate | null {
  return iterateOccurrences(rule, date).next().value ?? null;
}

export function listOccurrences(rule: RepeatRule, range: DateRange): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (const date of iterateOccurrences(rule, range.firstDate)) {
    if (date > range.lastDate) break;
    dates.push(date);
  }
  return dates;
}

/** An endless rule's last occurrence is the last one up to `MAX_DATE`. */
export function findLastOccurrence(rule: RepeatRule): CalendarDate | null {
  const { sequence, startIndex, endIndex } = resolveBounds(rule);
  return endIndex > startIndex ? fromEpochDay(sequence.getDay(endIndex - 1)) : null;
}

/** The rule's end, whether it is set as a date or as a count. Returns null for an endless rule. */
export function getEndDate(rule: RepeatRule): CalendarDate | null {
  return rule.count === null ? rule.untilDate : findLastOccurrence(rule);
}

/** The rule without its occurrences before `date`, or null if none remain. */
export function startRuleOn(rule: RepeatRule, date: CalendarDate): RepeatRule | null {
  const startDate = findOccurrenceOnOrAfter(rule, date);
  const count = rule.count && rule.count - countOccurrencesBefore(rule, date);
  return startDate ? { ...rule, startDate, count } : null;
}

export function countOccurrencesBefore(rule: RepeatRule, date: CalendarDate): number {
  const { sequence, startIndex, endIndex } = resolveBounds(rule);
  const index = Math.min(endIndex, findIndexOnOrAfter(sequence, toEpochDay(date)));
  return Math.max(0, index - startIndex);
}
