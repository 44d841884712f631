import { createZip } from "../../../../test/other-apps/fixtures";
import { createReadableFile } from "../../../../test/support/memory-files";

import { readSourceText } from "./source-file";
import { listZipFiles } from "./zip";

/** "a.txt" holding "Hello", written by `zip -X -fz`. */
const ZIP64_BASE64 =
  "UEsDBC0AAAAAAPdjKF6CidH3//////////8FABQAYS50eHQBABAABQAAAAAAAAAFAAAAAAAAAEhlbGxvUEsBAh4DLQAAAAAA92MoXoKJ0fcFAAAA/////wUADAAAAAAAAQAAAKSBAAAAAGEudHh0AQAIAAUAAAAAAAAAUEsGBiwAAAAAAAAAHgMtAAAAAAAAAAAAAQAAAAAAAAABAAAAAAAAAD8AAAAAAAAAPAAAAAAAAABQSwYHAAAAAHsAAAAAAAAAAQAAAFBLBQYAAAAAAQABAD8AAAD/////AAA=";

test.each([
  ["deflated", createZip({ "a.txt": "Hello" })],
  ["stored", createZip({ "a.txt": "Hello" }, { level: 0 })],
  ["Zip64", Buffer.from(ZIP64_BASE64, "base64")],
])("reads a %s entry", async (_kind, bytes) => {
  const [entry] = await listZipFiles(createReadableFile("a.zip", bytes));
  expect([entry.path, entry.size, await readSourceText(entry)]).toEqual(["a.txt", 5, "Hello"]);
});

test("turns backslashes in a path into slashes", async () => {
  const entries = await listZipFiles(
    createReadableFile("a.zip", createZip({ "photos\\a.png": "" })),
  );
  expect(entries).toMatchObject([{ path: "photos/a.png" }]);
});

test("reads one entry without reading the others", async () => {
  const file = createReadableFile(
    "a.zip",
    createZip({ "video.mp4": new Uint8Array(2_000_000), "a.txt": "Hello" }, { level: 0 }),
  );
  const read = jest.spyOn(file, "read");
  await (await listZipFiles(file))[1].readBytes();
  expect(read.mock.calls.reduce((byteCount, [, length]) => byteCount + length, 0)).toBeLessThan(
    100_000,
  );
});
