import { t } from "@lingui/core/macro";
import { omit } from "es-toolkit";

import type { DiaryEntry } from "../diary/entry";
import type { Note } from "../notes/note";
import { parseHtml } from "../rich-text/parse-html";
import { toMarkdown } from "../rich-text/to-markdown";
import { foldCase } from "../text/fold";
import { truncateText } from "../text/truncate";

export const IMAGE_DIRECTORY = "images";

const MAX_FILE_STEM_LENGTH = 60;
const UNSAFE_NAME_CHARACTERS = /[\\/:*?"<>|\s\p{Cc}]+/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

export type ExportedDocument = Pick<Note, "id" | "createdAt" | "updatedAt"> & {
  imageFileNames: string[];
} & (
    | Pick<DiaryEntry, "date" | "mood">
    | (Pick<Note, "title" | "colour" | "pinned"> & { category: string | null })
  );

/** Returns a name that Windows, macOS and Android all accept. */
function toFileStem(title: string): string {
  const safeTitle = title.replace(UNSAFE_NAME_CHARACTERS, " ").replace(/^[. ]+|[. ]+$/g, "");
  return (
    truncateText(safeTitle, MAX_FILE_STEM_LENGTH).replace(WINDOWS_DEVICE_NAME, "$&_") || t`Untitled`
  );
}

/** The returned function gives each document a path that is unique even if case is ignored. */
export function createPathAllocator() {
  const countByPathKey = new Map<string, number>();

  function allocatePath(stem: string): string {
    const count = (countByPathKey.get(foldCase(stem)) ?? 0) + 1;
    countByPathKey.set(foldCase(stem), count);
    return count === 1 ? `${stem}.md` : allocatePath(`${stem} (${count})`);
  }

  return (document: ExportedDocument) =>
    allocatePath(
      "date" in document
        ? `${t`Diary`}/${document.date}`
        : `${t`Notes`}/${toFileStem(document.title)}`,
    );
}

export function formatDocument(document: ExportedDocument, bodyHtml: string): string {
  const fields = {
    ...omit(document, ["id", "createdAt", "updatedAt", "imageFileNames"]),
    created: new Date(document.createdAt).toISOString(),
    updated: new Date(document.updatedAt).toISOString(),
  };
  // A JSON value is valid YAML, whatever text it holds.
  const frontMatter = Object.entries<unknown>(fields)
    .filter(([, value]) => value !== null && value !== "")
    .map(([name, value]) => `${name}: ${JSON.stringify(value)}`);
  const sections = [
    ["---", ...frontMatter, "---"].join("\n"),
    toMarkdown(parseHtml(bodyHtml)),
    ...document.imageFileNames.map((name) => `![](../${IMAGE_DIRECTORY}/${name})`),
  ];
  return `${sections.filter(Boolean).join("\n\n")}\n`;
}
