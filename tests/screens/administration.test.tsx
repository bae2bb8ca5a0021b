import { act, fireEvent, screen } from "@testing-library/react-native";
import type { InternalAxiosRequestConfig } from "axios";

import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { renderApp } from "../support/render-app";

const tokens = { staffId: "admin", accessToken: "access", refreshToken: "refresh" };

const saveBody = jest.fn<object, [body: unknown]>(() => tokens);

function handleWrite(request: InternalAxiosRequestConfig) {
  return saveBody(JSON.parse(request.data ?? "null"));
}

async function pressElement(role: "button" | "radio", name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

async function selectCivilServant(fieldName: RegExp) {
  await pressElement("button", fieldName);
  await pressElement("radio", /^Civil servant/);
}

beforeEach(() => saveBody.mockClear());

test("a new facility is asked for its rules after its names", async () => {
  mockApi({
    ...DIRECTORY_ROUTES,
    "POST /auth/request-code": () => null,
    "POST /auth/verify": () => ({ tokens: null, facilityCreationToken: "token" }),
    "POST /facilities": handleWrite,
  });
  await renderApp("", { tokens: null });
  fireEvent.changeText(screen.getByLabelText("E-mail"), "admin@example.org");
  await pressElement("button", "Send code");
  fireEvent.changeText(await screen.findByLabelText("Six-digit code"), "123456");
  fireEvent.changeText(await screen.findByLabelText("Facility name"), "Liman");
  fireEvent.changeText(screen.getByLabelText("Your full name"), "Deniz Ak");
  await pressElement("button", "Continue");

  await selectCivilServant(/^Usual employment type/);
  await pressElement("button", "Create facility");

  expect(saveBody).toHaveBeenCalledWith(
    expect.objectContaining({ name: "Liman", employmentType: "civil_servant" }),
  );
});

test("an admin changes the usual employment type from their profile", async () => {
  const setting = { policy: "none", fromYear: 2020 };
  const rules = { defaultType: "worker", civilServant: setting, worker: setting };
  mockApi({
    ...DIRECTORY_ROUTES,
    "GET /employment/rules": () => rules,
    "PUT /employment/rules": handleWrite,
  });
  await renderApp("staff/admin", { tokens });
  await pressElement("button", /^Employment and leave/);

  await selectCivilServant(/^Usual employment type/);
  await pressElement("button", "Save");

  expect(saveBody).toHaveBeenCalledWith({ ...rules, defaultType: "civil_servant" });
});

test("failed invites are resent", async () => {
  mockApi({
    ...DIRECTORY_ROUTES,
    "GET /invites": () => ({ queuedCount: 0, sentCount: 0, failedCount: 1, unsentInvites: [] }),
    "POST /invites/resend-failed": handleWrite,
  });
  await renderApp("invites", { tokens });

  await pressElement("button", "Resend failed invites");

  expect(saveBody).toHaveBeenCalledTimes(1);
});
