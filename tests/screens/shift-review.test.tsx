import { fireEvent, screen } from "@testing-library/react-native";

import { DIRECTORY_ROUTES } from "../support/directory";
import { createHttpError, mockApi } from "../support/fake-api";
import { renderApp } from "../support/render-app";
import { buildShift, buildWeek } from "../support/shifts";

test("a rejected approval names the deactivated staff", async () => {
  const staffIds = ["colleague", "nurse"];
  const draft = buildWeek([buildShift(0, "08-16", ...staffIds)]);
  const week = { ...draft, status: "submitted", submittedBy: "manager" };
  mockApi({
    ...DIRECTORY_ROUTES,
    "GET /shift-weeks": () => week,
    "GET /shift-weeks/week": () => week,
    "POST /shift-weeks/week/approve": (request) => {
      throw createHttpError(request, 422, "staff_inactive", { staffIds });
    },
  });
  const tokens = { staffId: "admin", accessToken: "access", refreshToken: "refresh" };
  await renderApp("shift-weeks/week", { tokens });

  fireEvent.press(await screen.findByRole("button", { name: /^Approve/ }));

  expect(
    await screen.findByText(
      "Remove deactivated staff from the week's upcoming shifts first: Mert Demir, Zeynep Aydın.",
    ),
  ).toBeOnTheScreen();
});
