import { screen, userEvent } from "@testing-library/react-native";

import type { ShiftRead } from "@/api/generated/api.schemas";
import { addLocalDays } from "@/lib/dates/local-date";
import { buildPeriod } from "@/lib/shifts/periods";

import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { layOutLists, renderApp } from "../support/render-app";
import { buildShift, TIME_ZONE } from "../support/shifts";

const DAY_TIMES = { startTime: "08:00", endTime: "16:00" };
const NIGHT_TIMES = { startTime: "16:00", endTime: "08:00" };

/** On the 10th, the nurse leads the day shift and the colleague works the night. */
function buildShifts(monthStart: string): ShiftRead[] {
  const date = addLocalDays(monthStart, 9);
  return [
    { ...buildShift(0, "08-16", "nurse"), ...buildPeriod(date, DAY_TIMES, TIME_ZONE) },
    {
      ...buildShift(0, "16-08", "manager", "colleague"),
      ...buildPeriod(date, NIGHT_TIMES, TIME_ZONE),
    },
  ];
}

async function renderSharedRoster() {
  mockApi({ ...DIRECTORY_ROUTES, "GET /shared-roster": ({ params }) => buildShifts(params.month) });
  await renderApp("shared-roster");
  await screen.findByLabelText("What the signs mean");
  layOutLists();
  await screen.findByText("Mert Demir");
}

test("a cell shows the length of the person's shift", async () => {
  await renderSharedRoster();

  expect(screen.getByLabelText(/^Mert Demir · 10 \w+ · 16:00/)).toHaveTextContent("16");
});

test("a cell names the shift leader's role", async () => {
  await renderSharedRoster();

  expect(screen.getByLabelText(/^Zeynep Aydın · 10 \w+ · 08:00.* · Leader$/)).toBeOnTheScreen();
});

test("a cell with a shift opens that shift", async () => {
  await renderSharedRoster();

  await userEvent.press(screen.getByLabelText(/^Mert Demir · 10 /));

  expect(await screen.findByText(/^Ward A · 16 h/)).toBeOnTheScreen();
});

test("an empty cell opens its day", async () => {
  await renderSharedRoster();

  await userEvent.press(screen.getByLabelText(/^Mert Demir · 11 /));

  expect(await screen.findByText("No shift")).toBeOnTheScreen();
});
