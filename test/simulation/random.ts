import fc from "fast-check";

export function createRandom(seed) {
  let drawCount = 0;

  function draw(arbitrary) {
    drawCount += 1;
    // Neighbouring seeds give similar first values, so the second one is used.
    return fc.sample(arbitrary, {
      seed: seed * 1_000_000 + drawCount,
      numRuns: 2,
      unbiased: true,
    })[1];
  }

  return {
    draw,
    /** Returns undefined if `values` is empty. */
    pickOne: (values) => values[draw(fc.nat()) % values.length],
    hasChance: (percentage) => draw(fc.nat(99)) < percentage,
  };
}
