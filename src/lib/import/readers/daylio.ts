import { t } from "@lingui/core/macro";
import { maxBy } from "es-toolkit";

import { toInstant } from "../../date/time-zone";
import { MOODS } from "../../diary/entry";
import { type Block, parsePlainText } from "../../rich-text/document";
import { appendDetails, formatDetail, splitList } from "../details";
import { type CsvRow, describeRow } from "../files/csv";
import { createDateCellParser, parseTimeCell } from "../files/date-cell";
import { createSkippedItem, type ReaderContext, type ReadItem } from "../imported-item";
import { parseTextWithTags } from "../markup";

export const DAYLIO_COLUMNS = ["full_date", "time", "mood", "note"];

/** Daylio's own mood names by language, from 1 to 5. */
const DEFAULT_SCALES = [
  ["awful", "bad", "meh", "good", "rad"],
  ["lausig", "schlecht", "ok", "gut", "super"],
];

/** One language applies to a file: among English moods, "OK" is a custom one. */
function detectScale(rows: CsvRow[]): string[] {
  const names = new Set(rows.map((row) => row.getCell("mood").toLowerCase()));
  return maxBy(DEFAULT_SCALES, (scale) => scale.filter((name) => names.has(name)).length) ?? [];
}

function readBody(row: CsvRow): Block[] {
  const title = row.getCell("note_title");
  const heading = title ? parsePlainText(title) : [];
  return [
    ...heading.map((block): Block => ({ ...block, tag: "h2" })),
    ...parseTextWithTags(row.getCell("note")),
  ];
}

export function readDaylio(rows: CsvRow[], context: ReaderContext): Promise<ReadItem[]> {
  const parseDate = createDateCellParser(rows.map((row) => row.getCell("full_date")));
  const scale = detectScale(rows);

  return context.mapRecords(rows, (row): ReadItem => {
    const date = parseDate(row.getCell("full_date"))?.date;
    if (!date) return createSkippedItem(describeRow(row, context.path), "undatedItem");

    const time = parseTimeCell(row.getCell("time"));
    const moodName = row.getCell("mood");
    const mood = MOODS[scale.indexOf(moodName.toLowerCase())] ?? null;
    const customMood = mood === null && moodName ? moodName : null;
    return {
      type: "diary",
      id: context.createItemId("daylio", date, time, moodName.toLowerCase()),
      title: date,
      date,
      mood,
      customMood,
      body: appendDetails(readBody(row), [
        row.extraText,
        formatDetail(t`Mood`, customMood),
        formatDetail(t`Activities`, splitList(row.getCell("activities"), "|").join(", ")),
        ...splitList(row.getCell("scales"), "|"),
        formatDetail(t`Time`, time ? null : row.getCell("time")),
      ]),
      images: [],
      createdAt: toInstant({ date, time: time ?? "12:00" }, context.timeContext.timeZone),
      updatedAt: null,
      warnings: row.extraText ? ["extraCells"] : [],
    };
  });
}
