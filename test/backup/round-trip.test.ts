import fc from "fast-check";

import { INSERT_BATCH_SIZE } from "@/db/bulk";
import { createEmptyDataset } from "@/lib/dataset/dataset";
import { MAX_BODY_HTML_LENGTH } from "@/lib/validation/fields";

import { createSeededServices, exportText, importText, readState } from "../support/backup";
import { datasetArbitrary, settingsArbitrary } from "../support/dataset-arbitrary";
import { createSampleDataset } from "../support/sample-dataset";
import { createTestId, createTestServices } from "../support/test-services";

async function expectLosslessRoundTrip(dataset, settings) {
  const source = await createSeededServices({ dataset, settings });
  await source.diaryGate.unlockDiary();
  const target = createTestServices();

  await importText(target, await exportText(source));

  expect(await readState(target)).toEqual(await readState(source));
}

describe("export, wipe, import is lossless", () => {
  test("for any data", () =>
    fc.assert(fc.asyncProperty(datasetArbitrary, settingsArbitrary, expectLosslessRoundTrip), {
      numRuns: 60,
      // Shrinking would outlast the timeout and hide the difference.
      endOnFailure: true,
    }));

  test("for no data", () => expectLosslessRoundTrip(createEmptyDataset()));

  test.each([INSERT_BATCH_SIZE, 2 * INSERT_BATCH_SIZE + 1])("for %i rows of a kind", (length) => {
    const categories = Array.from({ length }, (_, index) => ({
      id: createTestId(),
      name: `${index}`,
    }));
    return expectLosslessRoundTrip({ ...createEmptyDataset(), categories });
  });

  test("for the longest note, whose characters straddle the read chunks", () => {
    const dataset = createSampleDataset();
    dataset.notes[0].bodyHtml = "超".repeat(MAX_BODY_HTML_LENGTH);
    return expectLosslessRoundTrip(dataset);
  });

  test("for a photo that spans several read chunks", () => {
    const dataset = createSampleDataset();
    dataset.images[0].bytes = Uint8Array.from({ length: 1_500_001 }, (_, index) => index % 251);
    return expectLosslessRoundTrip(dataset);
  });
});
