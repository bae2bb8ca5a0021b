import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { DIRECTORY_ROUTES } from "../support/directory";
import { createHttpError, mockApi } from "../support/fake-api";
import { renderApp } from "../support/render-app";

const LINK_PATH = "sign-in#email=nurse%40example.org&token=secret";

async function pressButton(name: string) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

async function requestCode() {
  await renderApp("", { tokens: null });
  fireEvent.changeText(screen.getByLabelText("E-mail"), "nurse@example.org");
  await pressButton("Send code");
  await screen.findByText("Check your e-mail");
}

test("Android's back button returns from the code to the e-mail address", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  mockApi({ "POST /auth/request-code": () => null });
  await requestCode();
  const [, listener] = addEventListener.mock.lastCall!;

  act(() => void listener({ type: "hardwareBackPress", timeStamp: 0 }));

  expect(screen.getByRole("button", { name: "Send code" })).toBeOnTheScreen();
});

test("the code screen tells an uninvited person what to do", async () => {
  mockApi({ "POST /auth/request-code": () => null });

  await requestCode();

  expect(screen.getByText(/Ask your admin for an invite/)).toBeOnTheScreen();
});

test("a code that is not checked leads to the link in the e-mail", async () => {
  mockApi({
    "POST /auth/request-code": () => null,
    "POST /auth/verify": (request) =>
      Promise.reject(createHttpError(request, 429, "code_checks_paused")),
  });
  await requestCode();

  fireEvent.changeText(screen.getByLabelText("Six-digit code"), "123456");

  expect(await screen.findByText("Use the link in the e-mail")).toBeOnTheScreen();
});

test("an expired link offers a new code", async () => {
  mockApi({
    "POST /auth/verify-link": (request) =>
      Promise.reject(createHttpError(request, 422, "link_expired")),
  });
  await renderApp(LINK_PATH, { tokens: null });
  await screen.findByText("nurse@example.org");

  await pressButton("Sign in");

  expect(await screen.findByRole("button", { name: "E-mail me a code" })).toBeOnTheScreen();
});

test("another person's link leaves the signed-in account open", async () => {
  mockApi(DIRECTORY_ROUTES);

  await renderApp("sign-in#email=colleague%40example.org&token=secret");

  expect(await screen.findByText(/Another account is signed in/)).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Lock Koridor" })).toBeOnTheScreen();
});
