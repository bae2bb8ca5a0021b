/** The rules of checklist answers. The server's tasks/checklist.py mirrors them. */
import type { ChecklistAnswer, ChecklistItem } from "@/api/generated/api.schemas";

export type AnswerValue = ChecklistAnswer["value"];
export type AnswerFault = "failed" | "below" | "above";

interface AnsweredChecklist {
  checklist: ChecklistItem[];
  answers: ChecklistAnswer[];
}

/** Lists the answers in the order in which they were given. The last one is current. */
export function listItemAnswers(
  item: ChecklistItem,
  answers: readonly ChecklistAnswer[],
): ChecklistAnswer[] {
  return answers
    .filter(({ itemId }) => itemId === item.id)
    .sort((first, second) => Date.parse(first.answeredAt) - Date.parse(second.answeredAt));
}

/** Returns undefined if the item has no answer, or its tick was taken back. */
export function findCurrentAnswer(
  item: ChecklistItem,
  answers: readonly ChecklistAnswer[],
): ChecklistAnswer | undefined {
  const answer = listItemAnswers(item, answers).at(-1);
  return item.kind === "tick" && answer?.value === false ? undefined : answer;
}

export function findAnswerFault(
  item: ChecklistItem,
  value: AnswerValue | undefined,
): AnswerFault | undefined {
  if (item.kind === "pass_fail" && value === false) return "failed";
  if (item.kind !== "number" || typeof value !== "number") return undefined;
  if (item.minimum !== null && value < item.minimum) return "below";
  return item.maximum !== null && value > item.maximum ? "above" : undefined;
}

export function countAnsweredItems({ checklist, answers }: AnsweredChecklist): number {
  return checklist.filter((item) => findCurrentAnswer(item, answers)).length;
}

export function countFailingItems({ checklist, answers }: AnsweredChecklist): number {
  return checklist.filter((item) => findAnswerFault(item, findCurrentAnswer(item, answers)?.value))
    .length;
}

/** Rounds down, so that only a complete checklist gives 100. */
export function calculateProgress(task: AnsweredChecklist): number {
  const itemCount = task.checklist.length;
  return itemCount === 0 ? 0 : Math.floor((100 * countAnsweredItems(task)) / itemCount);
}
