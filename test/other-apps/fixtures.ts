import { mapValues } from "es-toolkit";
import { strToU8, zipSync } from "fflate";
import Papa from "papaparse";

// Builders of small export files, shared by the logic tests and the browser tests.

/** A 1 × 1 PNG. */
export const PNG_BYTES = Uint8Array.from(
  Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
    "base64",
  ),
);

/** Each content is text, bytes or a JSON value. */
export function createZip(contentByPath, options) {
  const toBytes = (content) => {
    if (content instanceof Uint8Array) return content;
    return Uint8Array.from(
      strToU8(typeof content === "string" ? content : JSON.stringify(content)),
    );
  };
  return zipSync(mapValues(contentByPath, toBytes), options);
}

function createCsv(defaultRow, rows) {
  const fields = Object.keys(Object.assign({}, defaultRow, ...rows));
  return Papa.unparse(
    { fields, data: rows.map((row) => ({ ...defaultRow, ...row })) },
    { newline: "\n" },
  );
}

export function createTodoistCsv(rows) {
  return createCsv(
    { TYPE: "task", CONTENT: "Pay rent", PRIORITY: 4, INDENT: 1, DATE: "", DATE_LANG: "en" },
    rows,
  );
}

export function createTickTickCsv(rows) {
  const defaultRow = {
    "Folder Name": "",
    "List Name": "Inbox",
    Title: "Water the fern",
    Kind: "TEXT",
    Content: "",
    "Due Date": "",
    Priority: 0,
    Status: 0,
    "Created Time": "2026-12-20T08:15:30+0000",
    Timezone: "Europe/London",
  };
  return `"Date: 2027-01-06+0000"\n"Version: 7.2"\n"Status: \n0 Normal\n2 Completed"\n${createCsv(defaultRow, rows)}`;
}

export function createDaylioCsv(rows) {
  return createCsv(
    {
      full_date: "2026-12-24",
      time: "18:30",
      mood: "good",
      activities: "",
      note_title: "",
      note: "",
    },
    rows,
  );
}

export function createDayOneJournal(entries) {
  const defaults = { creationDate: "2026-12-24T18:30:00Z", timeZone: "Europe/London" };
  return {
    metadata: { version: "1.0" },
    entries: entries.map((entry, index) => ({ uuid: `ENTRY${index}`, ...defaults, ...entry })),
  };
}

export function createKeepNote(fields) {
  return {
    title: "Recipe",
    color: "DEFAULT",
    userEditedTimestampUsec: Date.parse("2026-12-01T12:00Z") * 1000,
    ...fields,
  };
}

/** `habit` is a row of Habits.csv, and `checkmarkLines` are the lines of its Checkmarks.csv. */
export function createLoopZip(habit, checkmarkLines) {
  return createZip({
    "Habits.csv": createCsv(
      { Position: "001", Name: "Stretch", Description: "", Color: "#00897B" },
      [habit],
    ),
    "Checkmarks.csv": "Date,Stretch,\n",
    "001 Stretch/Checkmarks.csv": checkmarkLines.join("\n"),
    "001 Stretch/Scores.csv": "2027-01-05,0.05\n",
  });
}

export function createComponent(name, ...lines) {
  return [`BEGIN:${name}`, ...lines, `END:${name}`].join("\r\n");
}

export function createCalendar(...lines) {
  return `${createComponent("VCALENDAR", "VERSION:2.0", ...lines)}\r\n`;
}
