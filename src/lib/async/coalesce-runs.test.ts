import { delay } from "es-toolkit";

import { coalesceRuns } from "./coalesce-runs";

test("calls made during a run share the next run, which takes the latest arguments", async () => {
  const job = jest.fn(() => delay(5));
  const requestRun = coalesceRuns(job);

  const firstRun = requestRun("m");
  await delay(0);
  await Promise.all([firstRun, requestRun("mi"), requestRun("mil"), requestRun("milk")]);

  expect(job.mock.calls).toEqual([["m"], ["milk"]]);
});
