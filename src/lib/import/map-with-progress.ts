import { type JobControl, yieldProgress } from "../jobs/job";

const RECORDS_PER_PAUSE = 100;

/** Maps `records` in order, pausing between batches so that progress is drawn and Cancel works. */
export async function mapWithProgress<Source, Result>(
  records: Source[],
  control: JobControl,
  transform: (record: Source, index: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, record] of records.entries()) {
    results.push(await transform(record, index));
    if (results.length % RECORDS_PER_PAUSE === 0)
      await yieldProgress(control, results.length / records.length);
  }
  return results;
}
