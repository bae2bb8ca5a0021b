import type { ChecklistItemKind } from "@/api/generated/api.schemas";
import { findAnswerFault, findCurrentAnswer } from "@/lib/tasks/checklist";
import { applyPendingTaskItems } from "@/lib/tasks/pending-task-edits";
import { readingSchema } from "@/lib/tasks/reading-input";
import { i18n } from "@/locales/i18n";

import CASES from "../../../test-cases/checklist-answers.json";
import { buildChecklistItem, buildOccurrence } from "../../support/tasks";

afterEach(() => i18n.changeLanguage("en"));

function buildAnswer(itemId: string, value: boolean | number | string, minute = 1) {
  return {
    id: itemId,
    itemId,
    value,
    answeredBy: "colleague",
    answeredAt: `2027-01-04T08:0${minute}:00Z`,
  };
}

test.each(CASES)("current answer: $name", ({ kind, minimum, maximum, answers, ...expected }) => {
  const item = buildChecklistItem({ kind: kind as ChecklistItemKind, minimum, maximum });

  const value = findCurrentAnswer(
    item,
    answers.map((answer) => buildAnswer("item", answer.value, answer.minute)),
  )?.value;

  expect([value ?? null, !!findAnswerFault(item, value)]).toEqual([
    expected.expectedValue,
    expected.expectedFailing,
  ]);
});

test.each([
  ["4,5", 4.5],
  ["4.5", 4.5],
  ["-18", -18],
  ["− 18", -18],
  ["+4", 4],
  [",5", 0.5],
  ["0", 0],
  ["1,500", 1.5],
  ["1.500", undefined],
  ["", undefined],
  ["-", undefined],
  ["4,5,1", undefined],
  ["1e3", undefined],
  ["2000000", undefined],
])("in Turkish the reading %j is %s", async (text, expected) => {
  await i18n.changeLanguage("tr");

  expect(readingSchema.safeParse(text).data).toBe(expected);
});

test("a queued answer finishes an occurrence together with a colleague's", () => {
  const task = buildOccurrence({
    checklist: [buildChecklistItem({ id: "seal" }), buildChecklistItem({ id: "oxygen" })],
    answers: [buildAnswer("seal", true)],
  });
  const item = {
    id: "queued",
    kind: "task.answer",
    recordId: "task",
    updatedAt: "2027-01-04T09:00:00Z",
    payload: { itemId: "oxygen", value: true },
  } as const;

  expect(applyPendingTaskItems([task], [item], "nurse")).toMatchObject([
    { status: "done", progress: 100 },
  ]);
});
