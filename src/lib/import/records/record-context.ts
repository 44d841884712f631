import type { Dataset } from "../../dataset/dataset";
import type { TimeContext } from "../../date/time-context";
import type { TagKind } from "../../tags/tag";
import type { WarningCode } from "../warnings";

export type RecordContext = {
  timeContext: TimeContext;
  createId(): string;
  /** Returns the id of the existing or new tag called `name`, or null if `name` is blank. */
  resolveTag(kind: TagKind, name: string): string | null;
};

/** The records that one imported item becomes. */
export type ItemRecords = { records: Partial<Dataset>; warnings: WarningCode[] };
