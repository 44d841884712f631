import "../../index";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { BackHandler, Platform } from "react-native";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.useFakeTimers({ now: Date.parse("2027-01-07T10:00:00Z") });

const [[Root]] = registerRootComponent.mock.calls;

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

// The first render makes Jest transform React Native and every screen.
const FIRST_RENDER_TIMEOUT_MS = 400_000;

beforeEach(async () => {
  render(<Root />);
  await screen.findByRole("progressbar");
}, FIRST_RENDER_TIMEOUT_MS);

test("Today shows the device's date", async () => {
  expect(await screen.findByText("Thursday 7 January")).toBeOnTheScreen();
});

test("the entry bar saves a task", async () => {
  fireEvent.changeText(screen.getByLabelText("Add a task"), "Buy stamps");
  fireEvent(screen.getByLabelText("Add a task"), "submitEditing");

  expect(await screen.findByText("0 / 1 done")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("Back closes a sheet before its screen", async () => {
    await pressButton("Quick add");
    await pressButton("Task");
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await pressButton("Due, Today");
    // Android calls the newest listener first, and stops at one that returns true.
    const [, handleBack] = addListener.mock.lastCall;
    const isHandled = await act(async () => handleBack());

    expect(isHandled).toBe(true);
    expect(screen.queryByRole("button", { name: "No date" })).toBeNull();
  });
}

test("the task form shows the platform's date picker", async () => {
  await pressButton("Quick add");
  await pressButton("Task");
  await pressButton("Due, Today");

  expect(await screen.findByLabelText(/^Date/)).toBeOnTheScreen();
});
