import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";

import "../../index";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-quick-actions", () => ({
  ...jest.requireActual("expo-quick-actions"),
  initial: { id: "new_task", title: "New task", params: { path: "/task/new" } },
}));
jest.useFakeTimers();

// The first render makes Jest transform React Native and every screen.
jest.setTimeout(400_000);

test("the shortcut that launched the app opens its route", async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);

  expect(await screen.findByLabelText("Title")).toBeOnTheScreen();
});
