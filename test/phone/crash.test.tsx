import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { router } from "expo-router";

import "../../index";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("@/screens/settings/SettingsScreen", () => ({
  SettingsScreen() {
    throw new Error("Render failure");
  },
}));
jest.useFakeTimers();

const [[Root]] = registerRootComponent.mock.calls;

// The first render makes Jest transform React Native and every screen.
const FIRST_RENDER_TIMEOUT_MS = 400_000;

beforeEach(async () => {
  // React reports each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation();
  ErrorUtils.setGlobalHandler(jest.fn());
  render(<Root />);
  await screen.findByRole("progressbar");
}, FIRST_RENDER_TIMEOUT_MS);

async function returnFromErrorScreen() {
  await screen.findByRole("button", { name: "Share error log" });
  fireEvent.press(screen.getByRole("button", { name: "Back to the app" }));
}

test("an uncaught error shows the error screen and keeps typed text", async () => {
  fireEvent.changeText(screen.getByLabelText("Add a task"), "Buy stamps");
  act(() => ErrorUtils.reportFatalError(new Error("Handler failure")));
  await returnFromErrorScreen();

  expect(await screen.findByDisplayValue("Buy stamps")).toBeOnTheScreen();
});

test("a screen that fails to render has a way back to Today", async () => {
  act(() => router.navigate("/settings"));
  await returnFromErrorScreen();

  expect(await screen.findByLabelText("Add a task")).toBeOnTheScreen();
});
