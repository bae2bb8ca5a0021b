import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { mockApi } from "../support/fake-api";
import { renderApp } from "../support/render-app";

test("Android's back button returns from the code to the e-mail address", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  mockApi({ "POST /auth/request-code": () => null });
  await renderApp("", { tokens: null });
  fireEvent.changeText(screen.getByLabelText("E-mail"), "nurse@example.org");
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Send code" })));
  await screen.findByText("Check your e-mail");
  const [, listener] = addEventListener.mock.lastCall!;

  act(() => void listener({ type: "hardwareBackPress", timeStamp: 0 }));

  expect(screen.getByRole("button", { name: "Send code" })).toBeOnTheScreen();
});
