// Load this module with `import()`: its CSV, zip and iCalendar libraries would slow start-up.

export { commitImport } from "./commit-import";
export { exportCalendar } from "./export-calendar";
export { exportMarkdown } from "./export-markdown";
export { previewImport } from "./preview-import";
export { undoImport } from "./undo-import";
