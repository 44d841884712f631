/** Returns a function that runs jobs one at a time, in call order. A rejection affects one job. */
export function createSerialQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return function enqueueJob<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = tail.then(job);
    tail = result.catch(() => undefined);
    return result;
  };
}
