import { t } from "@lingui/core/macro";
import { isEqual, memoize } from "es-toolkit";
import Papa from "papaparse";

import { createFileError } from "../../validation/file-input";
import { formatDetail } from "../details";

import { getFileName } from "./source-file";

const DELIMITERS = [",", ";", "\t", "|"];
/** The header has to end within this many characters. */
const HEADER_SEARCH_LENGTH = 8192;
const MAX_ROW_COUNT = 200_000;

export type CsvRow = {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** Returns the trimmed cell, or "" if the file has no such column. */
  getCell(column: string): string;
  /** The cells past the last column. */
  extraText: string;
};

function toColumnKey(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
}

/** The header is the first row that lacks at most one of `requiredColumns`. */
function findHeader(text: string, requiredColumns: string[]) {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), { delimiter });
    for (const [headerIndex, cells] of data.entries()) {
      const keys = cells.map(toColumnKey);
      const missingColumns = requiredColumns.filter(
        (column) => !keys.includes(toColumnKey(column)),
      );
      if (missingColumns.length <= 1)
        return { delimiter, headerIndex, missingColumn: missingColumns[0] };
    }
  }
  return null;
}

function parseCsvCells(text: string, path: string, delimiter: string): string[][] {
  const fileName = getFileName(path);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview: MAX_ROW_COUNT + 1 });
  if (data.length > MAX_ROW_COUNT) {
    throw createFileError(t`“${fileName}” has more than 200,000 rows. Export less at a time.`);
  }
  const quoteError = errors.find((error) => error.type === "Quotes");
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw createFileError(
      t`“${fileName}” is damaged or incomplete: row ${rowNumber} has an unmatched quotation mark.`,
    );
  }
  return data;
}

/** Returns the non-empty rows below the header, or null if the file has no such header. */
export function parseCsvTable(
  text: string,
  path: string,
  requiredColumns: string[],
): CsvRow[] | null {
  const layout = findHeader(text, requiredColumns);
  if (!layout) return null;
  const { missingColumn } = layout;
  if (missingColumn) {
    const fileName = getFileName(path);
    throw createFileError(
      t`“${fileName}” has no “${missingColumn}” column. Use the original export.`,
    );
  }

  const records = parseCsvCells(text, path, layout.delimiter);
  const header = records[layout.headerIndex] ?? [];
  const keys = header.map(toColumnKey);
  const columnCount = keys.findLastIndex(Boolean) + 1;
  const getColumnIndex = memoize((column: string) => keys.indexOf(toColumnKey(column)));

  return records.flatMap((cells, index) => {
    const isEmpty = cells.every((cell) => cell.trim() === "");
    if (index <= layout.headerIndex || isEmpty || isEqual(cells, header)) return [];
    return {
      rowNumber: index + 1,
      getCell: (column: string) => cells[getColumnIndex(column)]?.trim() ?? "",
      extraText: cells.slice(columnCount).filter(Boolean).join(", ").trim(),
    };
  });
}

/** Looks up a numeric code. For an unknown code, `detail` is the cell as a line of text. */
export function readCodeCell<Value>(
  row: CsvRow,
  column: string,
  valueByCode: Record<number, Value>,
) {
  const text = row.getCell(column);
  const value = valueByCode[Number(text)];
  return { value, detail: formatDetail(column, value === undefined ? text : "") };
}

/** Names a row that has no title of its own. */
export function describeRow({ rowNumber }: CsvRow, path: string): string {
  const fileName = getFileName(path);
  return t`${fileName}, row ${rowNumber}`;
}
