import { readTextFile, streamToFile, writeTextFile } from "@/db/files";
import { deviceDatabaseFile } from "@/device/database-file";
import { deviceFileStore } from "@/device/file-store";

async function readVersion(connection) {
  const [[version]] = await connection.query("PRAGMA user_version", []);
  await connection.close();
  return version;
}

async function writeVersion(connection, version) {
  await connection.execute(`PRAGMA user_version = ${version}`);
  await connection.close();
}

test("a change to a scratch copy reaches neither the snapshot nor the disk", async () => {
  const file = { directory: "snapshots", name: "copy.db" };
  await writeVersion(await deviceDatabaseFile.open(), 7);
  await deviceDatabaseFile.copyTo(file);
  await writeVersion(await deviceDatabaseFile.openCopy(file), 8);

  expect(await readVersion(await deviceDatabaseFile.openCopy(file))).toBe(7);
  expect(await deviceFileStore.list("temporary")).toEqual([]);
});

test("a database that is set aside is kept, and a new one takes its place", async () => {
  await writeVersion(await deviceDatabaseFile.open(), 7);
  await deviceDatabaseFile.moveTo({ directory: "snapshots", name: "damaged.db" });

  expect(await deviceFileStore.list("snapshots")).toContain("damaged.db");
  expect(await readVersion(await deviceDatabaseFile.open())).toBe(0);
});

test("a write that fails midway leaves the previous file and nothing else", async () => {
  const file = { directory: "state", name: "file.txt" };
  await writeTextFile(deviceFileStore, file, "previous");
  const writing = streamToFile(deviceFileStore, file, async (write) => {
    await write(Uint8Array.of(1));
    throw new Error("No space left on device");
  });

  await expect(writing).rejects.toThrow("No space");
  expect(await readTextFile(deviceFileStore, file)).toBe("previous");
  expect(await deviceFileStore.list("state")).toEqual(["file.txt"]);
});
