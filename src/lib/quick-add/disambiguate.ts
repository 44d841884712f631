import { isSchedulePhrase, type Phrase } from "./phrases";
import { WEEKDAY } from "./vocabulary";

// A missed date costs a tap, while a wrong one takes words out of the title. A schedule phrase
// therefore counts only where the words on both sides show that it says when the task is due.

/** After one of these, a date is what the task is about: "Prepare for Monday", "Black Friday". */
const SUBJECT_MARKERS = new Set(
  [
    "a an the this that my our your his her their some any all each every last next not",
    "about after and at before between for from in of on or past re since than through till to",
    "under until via vs &",
    "ash black casual cyber easter freaky giving good happy high holy maundy palm shrove taco usa",
    "came come finish finished place placed rank ranked",
  ].flatMap((words) => words.split(" ")),
);
/** These can also end a clause: "Check in tomorrow", "Call her Friday", "Do this today". */
const CLAUSE_ENDINGS = new Set(["in", "on", "her", "this", "that", "some", "all"]);

/** These cannot be a noun's complement, so the word before them does not matter. */
const PREPOSITIONAL = /^(?:on|at|by|due|in|starting|every|each|ev)!?\s|^@/i;
const ADVERBIAL = /^(?:today|tomorrow|tmrw?|tonight|this|next)\b/i;
/** What may follow a date. Any other word makes it an adjective, as in "Sunday lunch". */
const CLAUSE_BOUNDARY =
  /^(?:\s*$|[.,;:!?]|\s+[-–—(]|\s+(?:about|after|and|at|because|before|but|for|from|if|in|on|or|please|re|regarding|so|then|to|via|when|with)\b)/i;
const WEEKDAY_WORD = new RegExp(`^${WEEKDAY}$`);
const RANGE_SEPARATOR = /^\s*(?:[,–-]|to|and|or)\s*$/i;

/** Phrases that need another schedule phrase beside them, because alone they are something else. */
const AMBIGUOUS_ALONE = [
  /^(?:sun|sat|midnight)$/i,
  // "Henry the 8th".
  /^the \d+\w\w$/i,
  // A fraction, a score or "24/7".
  /^\d+\/\d+$/,
  // A ratio or a verse: an unlikely hour, or minutes that are not a multiple of five.
  /^(?:[1-5]:\d\d|\d+:\d[^05])$/,
  // Title case marks part of a name: "Guardian Weekly", "Around the World in 80 Days".
  /^(?:[A-Z][a-z]+ly|in \w+ [A-Z][a-z]+|(?:The )?Day After \w+)$/,
];

/** Adjacent schedule phrases of different kinds, such as "every Friday" and "at 7". */
type Run = { phrases: Phrase[]; start: number; end: number };

function hasKind(run: Run, kind: Phrase["kind"]): boolean {
  return run.phrases.some((phrase) => phrase.kind === kind);
}

function groupIntoRuns(text: string, phrases: Phrase[]): Run[] {
  const runs: Run[] = [];
  for (const phrase of phrases) {
    const run = runs.at(-1);
    const extendsRun =
      run && /^,?\s+$/.test(text.slice(run.end, phrase.start)) && !hasKind(run, phrase.kind);
    if (phrase.kind === "repeatEnd" && !(extendsRun && hasKind(run, "repeat"))) continue;

    if (extendsRun) {
      run.phrases.push(phrase);
      run.end = phrase.end;
    } else {
      runs.push({ phrases: [phrase], start: phrase.start, end: phrase.end });
    }
  }
  return runs;
}

function isSubject(runText: string, textBefore: string): boolean {
  if (PREPOSITIONAL.test(runText)) return false;
  const previousWord = textBefore.trimEnd().split(/\s/).at(-1)?.toLowerCase() ?? "";
  if (ADVERBIAL.test(runText) && CLAUSE_ENDINGS.has(previousWord)) return false;

  const isAnniversary = /['’]s$/.test(previousWord) && /^\d+(?:st|nd|rd|th)$/i.test(runText);
  const isRangeEnd = /\d\s+[-–]\s+$/.test(textBefore) && /^\d/.test(runText);
  const isListEnd = WEEKDAY_WORD.test(previousWord) && !ADVERBIAL.test(runText);
  return isAnniversary || isRangeEnd || isListEnd || SUBJECT_MARKERS.has(previousWord);
}

/** "Tomorrow call Mum" and "Friday 3pm dentist", but not "Tomorrow Never Dies". */
function isLeadingAdverb(run: Run, runText: string, textAfter: string): boolean {
  if (run.phrases.length > 1) return true;
  return (PREPOSITIONAL.test(runText) || ADVERBIAL.test(runText)) && !/^\s+[A-Z]/.test(textAfter);
}

/** Whether two runs are the ends of a range or the options of a choice: "Monday or Tuesday". */
function isRange(text: string, first: Run | undefined, second: Run | undefined): boolean {
  return (
    first !== undefined &&
    second !== undefined &&
    RANGE_SEPARATOR.test(text.slice(first.end, second.start)) &&
    second.phrases.some(({ kind }) => hasKind(first, kind))
  );
}

/** Drops the schedule phrases that only look like dates in their sentence. */
export function dropFalsePhrases(text: string, phrases: Phrase[]): Phrase[] {
  const runs = groupIntoRuns(text, phrases.filter(isSchedulePhrase));
  const markers = phrases.filter((phrase) => !isSchedulePhrase(phrase));

  function isSchedule(run: Run, index: number): boolean {
    const textBefore = text.slice(0, run.start);
    const runText = text.slice(run.start, run.end);
    const nextMarker = markers.find(({ start }) => start >= run.end);
    const textAfter = text.slice(run.end, nextMarker?.start);
    return (
      !AMBIGUOUS_ALONE.some((expression) => expression.test(runText)) &&
      !isSubject(runText, textBefore) &&
      !isRange(text, runs[index - 1], run) &&
      !isRange(text, run, runs[index + 1]) &&
      (CLAUSE_BOUNDARY.test(textAfter) ||
        (textBefore.trim() === "" && isLeadingAdverb(run, runText, textAfter)))
    );
  }

  const schedulePhrases = runs.filter(isSchedule).flatMap((run) => run.phrases);
  return phrases.filter((phrase) => markers.includes(phrase) || schedulePhrases.includes(phrase));
}
