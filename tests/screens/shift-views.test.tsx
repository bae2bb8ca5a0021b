import { fireEvent, screen } from "@testing-library/react-native";

import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { renderApp } from "../support/render-app";
import { buildMonth, buildWeek } from "../support/shifts";

const SHIFT_TYPE = {
  id: "day",
  name: "Day",
  startTime: "08:00:00",
  endTime: "16:00:00",
  location: "",
  requiredQualifications: [],
  isArchived: false,
};

async function renderShiftsTab(shiftTypes: object[]) {
  mockApi({
    ...DIRECTORY_ROUTES,
    "GET /shift-types": () => shiftTypes,
    "GET /shift-weeks": ({ params }) => ({ ...buildWeek([]), ...params, id: params.weekStart }),
    "GET /rosters": ({ params }) => buildMonth(buildWeek([]), params),
  });
  const tokens = { staffId: "manager", accessToken: "access", refreshToken: "refresh" };
  await renderApp("shifts", { tokens });
}

test("a department with a shift type opens on its month", async () => {
  await renderShiftsTab([SHIFT_TYPE]);

  expect(await screen.findByRole("tab", { name: "Month", selected: true })).toBeOnTheScreen();
});

test("a department without an active shift type has no Month segment", async () => {
  await renderShiftsTab([{ ...SHIFT_TYPE, isArchived: true }]);

  await screen.findByText("No shifts this week");

  expect(screen.queryByRole("tab", { name: "Month" })).toBeNull();
});

test("the first empty week leads to setting up a month", async () => {
  await renderShiftsTab([]);

  fireEvent.press(await screen.findByRole("button", { name: "Plan by the month" }));

  expect(await screen.findByRole("button", { name: "Set up shift types" })).toBeOnTheScreen();
});
