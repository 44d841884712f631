import { DiaryLockedError } from "@/commands/diary/diary-gate";
import { claimLockOffer, setDiaryLock } from "@/commands/diary/diary-lock";
import { saveEntry } from "@/commands/writing";
import { countEntries } from "@/db/diary/entries";
import { createServices } from "@/services";

import { createTestId, createTestServices } from "./support/test-services";

const addEntry = (services) =>
  saveEntry(services, {
    id: createTestId(),
    date: "2027-01-07",
    bodyHtml: "<p>Secret</p>",
    mood: 3,
  });

test("the lock is offered once, after the first entry", async () => {
  const services = createTestServices();
  await services.diaryGate.loadSetting();
  const offers = [await claimLockOffer(services)];
  await addEntry(services);
  offers.push(await claimLockOffer(services), await claimLockOffer(services));

  expect(offers).toEqual([false, true, false]);
});

describe("with the lock on and the diary unlocked", () => {
  let services;
  let gate;
  let ports;

  function passTimeInBackground(durationMs) {
    ports.lifecycle.emit("background");
    ports.clock.advanceBy(durationMs);
    ports.lifecycle.emit("active");
  }

  beforeEach(async () => {
    services = createTestServices();
    ({ diaryGate: gate, ports } = services);
    await setDiaryLock(services, true);
  });

  test("a cold start refuses reads, even before the setting is loaded", async () => {
    await expect(createServices(ports).diaryGate.read(countEntries)).rejects.toThrow(
      DiaryLockedError,
    );
  });

  test.each([
    [59_999, "unlocked"],
    [60_000, "locked"],
    [-1, "locked"],
  ])("after %i ms in the background it is %s", (durationMs, expected) => {
    passTimeInBackground(durationMs);

    expect(gate.getState()).toBe(expected);
  });

  test("setting the clock back during a long absence does not keep it unlocked", () => {
    ports.lifecycle.emit("background");
    ports.clock.advanceBy(600_000);
    ports.clock.advanceBy(-570_000);
    ports.lifecycle.emit("active");

    expect(gate.getState()).toBe("locked");
  });

  test("leaving the app as the prompt succeeds still locks it after a minute", async () => {
    gate.lockDiary();
    ports.deviceLock.authenticate.mockImplementation(async () => {
      ports.lifecycle.emit("background");
      return true;
    });
    await gate.unlockDiary();
    ports.clock.advanceBy(60_000);
    ports.lifecycle.emit("active");

    expect(gate.getState()).toBe("locked");
  });

  test("a slow prompt's own time in the background does not lock it", async () => {
    gate.lockDiary();
    ports.deviceLock.authenticate.mockImplementation(async () => {
      ports.lifecycle.emit("background");
      ports.clock.advanceBy(90_000);
      return true;
    });
    await gate.unlockDiary();
    ports.lifecycle.emit("active");

    expect(gate.getState()).toBe("unlocked");
  });

  test("a read that is in progress when it locks returns nothing", async () => {
    const read = gate.read(async (reader) => {
      gate.lockDiary();
      return countEntries(reader);
    });

    await expect(read).rejects.toThrow(DiaryLockedError);
  });

  test("an entry is still saved after it locks", async () => {
    gate.lockDiary();
    await addEntry(services);
    await gate.unlockDiary();

    expect(await gate.read(countEntries)).toBe(1);
  });

  test("switching the lock off needs authentication", async () => {
    gate.lockDiary();
    ports.deviceLock.authenticate.mockResolvedValue(false);
    await setDiaryLock(services, false);

    expect(gate.getState()).toBe("locked");
  });

  test("the screen is protected until it locks", () => {
    gate.lockDiary();

    expect(ports.deviceLock.setScreenProtected.mock.calls).toEqual([[true], [false]]);
  });
});
