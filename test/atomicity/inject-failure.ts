/** Runs `job` with its statement or file write number `failingStep` failing. Steps count from 1. */
export async function runWithFailure({ databaseFile, files }, failingStep, job) {
  let stepCount = 0;
  databaseFile.onStatement = files.onWrite = () => {
    stepCount += 1;
    if (stepCount === failingStep) throw new Error("disk I/O error");
  };
  const [{ status, reason }] = await Promise.allSettled([job()]);
  databaseFile.onStatement = files.onWrite = () => {};

  const wasInjected = stepCount >= failingStep;
  if (status === "rejected" && !wasInjected) throw reason;
  return { wasInjected, wasRejected: status === "rejected" };
}
