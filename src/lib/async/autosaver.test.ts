import { createAutosaver } from "./autosaver";

jest.useFakeTimers();

let save;
let autosaver;

beforeEach(() => {
  save = jest.fn(async () => true);
  autosaver = createAutosaver({ text: "" }, save);
});

test("continuous typing is saved without a pause", async () => {
  for (const text of ["a", "ab", "abc", "abcd", "abcde"]) {
    autosaver.updateDraft({ text });
    await jest.advanceTimersByTimeAsync(150);
  }

  expect(save.mock.calls).toEqual([[{ text: "abc" }]]);
});

test("an unchanged draft is not saved", async () => {
  autosaver.updateDraft({ text: "" });
  await autosaver.flushDraft();

  expect(save).not.toHaveBeenCalled();
});

test("a failed save is repeated by the next flush", async () => {
  save.mockResolvedValueOnce(false);
  autosaver.updateDraft({ text: "a" });

  expect([await autosaver.flushDraft(), await autosaver.flushDraft()]).toEqual([false, true]);
  expect(save).toHaveBeenCalledTimes(2);
});

test("a failed save is retried without further typing", async () => {
  save.mockResolvedValueOnce(false);
  autosaver.updateDraft({ text: "a" });
  await jest.advanceTimersByTimeAsync(6000);

  expect(autosaver.getState().status).toBe("saved");
});
