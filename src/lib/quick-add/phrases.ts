import type { TimeContext } from "../date/time-context";
import type { Tag } from "../tags/tag";
import type { Priority } from "../tasks/priority";

import { type DateValue, matchDate } from "./date-phrase";
import type { Match } from "./grammar";
import { matchPriority, matchTag, type TagValue } from "./marker-phrase";
import {
  matchRepeat,
  matchRepeatEnd,
  type RepeatEndValue,
  type RepeatValue,
} from "./repeat-phrase";
import { matchTime, type TimeValue } from "./time-phrase";

export type EntryContext = { timeContext: TimeContext; labels: Tag[]; members: Tag[] };

type ValueByKind = {
  date: DateValue;
  time: TimeValue;
  repeat: RepeatValue;
  repeatEnd: RepeatEndValue;
  label: TagValue;
  member: TagValue;
  priority: Priority;
};

export type PhraseKind = keyof ValueByKind;

/** Recognised words. `start` and `end` are offsets into the whole text. */
export type Phrase<Kind extends PhraseKind = PhraseKind> = {
  [Key in Kind]: { kind: Key; value: ValueByKind[Key]; text: string; start: number; end: number };
}[Kind];

/** A quotation is one token, so nothing inside it starts a phrase. */
const TOKEN = /["“][^"”]*["”]|\S+/g;
/** In "drop by Friday" and "heating on tomorrow", the preposition belongs to the verb. */
const VERB_PARTICLE =
  /(?<=\b(?:come|drop|pass|pop|stop|swing)\s+)by\s|on\s+(?:to|tmr|yesterday|this|next|in\s)/iy;

function matchPhrase(text: string, start: number, context: EntryContext): Phrase | null {
  const { timeContext, labels, members } = context;
  const rest = text.slice(start);

  function toPhrase<Kind extends PhraseKind>(kind: Kind, match: Match<ValueByKind[Kind]> | null) {
    if (!match) return null;
    const { length, value } = match;
    return { kind, value, text: rest.slice(0, length), start, end: start + length };
  }

  return (
    toPhrase("label", matchTag(rest, "label", labels)) ??
    toPhrase("priority", matchPriority(rest, timeContext)) ??
    toPhrase("repeat", matchRepeat(rest, timeContext)) ??
    toPhrase("repeatEnd", matchRepeatEnd(rest, timeContext)) ??
    toPhrase("date", matchDate(rest, timeContext)) ??
    toPhrase("time", matchTime(rest, timeContext)) ??
    toPhrase("member", matchTag(rest, "member", members))
  );
}

/** Every phrase in `text`, in order and without overlaps, whatever the words around it. */
export function scanPhrases(text: string, context: EntryContext): Phrase[] {
  const phrases: Phrase[] = [];
  for (const { index } of text.matchAll(TOKEN)) {
    VERB_PARTICLE.lastIndex = index;
    if (index < (phrases.at(-1)?.end ?? 0) || VERB_PARTICLE.test(text)) continue;
    const phrase = matchPhrase(text, index, context);
    if (phrase) phrases.push(phrase);
  }
  return phrases;
}

export function listValues<Kind extends PhraseKind>(phrases: Phrase[], kind: Kind) {
  return phrases.flatMap((phrase) =>
    phrase.kind === kind ? [phrase.value as ValueByKind[Kind]] : [],
  );
}

export function isSchedulePhrase({ kind }: Phrase): boolean {
  return kind === "date" || kind === "time" || kind === "repeat" || kind === "repeatEnd";
}

/** Returns `text` without `phrases` and the separators that introduced them. */
export function removePhrases(text: string, phrases: Phrase[]): string {
  const remainder = phrases.reduceRight(
    (result, { start, end }) =>
      result
        .slice(0, start)
        .trimEnd()
        .replace(/,$|\s+[-–—]$/, "") + result.slice(end),
    text,
  );
  const startsWithPhrase = phrases[0]?.start === text.search(/\S/);
  return (startsWithPhrase ? remainder.replace(/^[\s.,;:–—-]*\s/, "") : remainder).trim();
}
