import { act, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { getLinkingURL } from "expo-linking";
import { addListener } from "expo-quick-actions";
import { Linking } from "react-native";

import "../../index";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: jest.fn(),
}));
jest.mock("expo-quick-actions", () => ({ addListener: jest.fn(() => ({ remove: jest.fn() })) }));
jest.useFakeTimers();

// The first render makes Jest transform React Native and every screen.
jest.setTimeout(400_000);

const [[Root]] = registerRootComponent.mock.calls;

function launchApp(url) {
  // The router asks expo-linking on iOS, and React Native on Android.
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  render(<Root />);
}

test("the shortcut link that launched the app opens its route", async () => {
  launchApp("dolistdiary:///task/new");

  expect(await screen.findByLabelText("Title")).toBeOnTheScreen();
});

test("a quick action opens its route while the app is running", async () => {
  launchApp(null);
  await screen.findByRole("progressbar");
  const [emitAction] = addListener.mock.lastCall;
  act(() => emitAction({ id: "new_task", params: { path: "/task/new" } }));

  expect(await screen.findByLabelText("Title")).toBeOnTheScreen();
});
