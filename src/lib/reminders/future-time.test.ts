import { findPastTimeError } from "./future-time";
import { createReminderDraft } from "./reminder";

const NOW = 1000;
const ERROR = "Pick a future time.";
const past = createReminderDraft("id", { fireAt: NOW - 1 });
const disabledPast = { ...past, enabled: false };

test.each([
  ["a new past time", past, undefined, ERROR],
  ["the current instant", { ...past, fireAt: NOW }, undefined, ERROR],
  ["a move to another past time", { ...past, fireAt: NOW - 2 }, past, ERROR],
  ["re-enabling a past time", past, disabledPast, ERROR],
  ["a future time", { ...past, fireAt: NOW + 1 }, undefined, null],
  ["an unchanged past time", past, past, null],
  ["disabling a past time", disabledPast, past, null],
  ["a relative reminder", createReminderDraft("id", { offsetMinutes: 60 }), undefined, null],
])("validating %s", (_name, draft, previous, expected) => {
  expect(findPastTimeError(draft, previous, NOW)).toBe(expected);
});
