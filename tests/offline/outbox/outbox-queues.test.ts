import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import { groupIntoQueues } from "@/offline/outbox/outbox-queues";

/** "a" is an edit of record a, and "a+file" one with a file. Returns indexes by queue id. */
function groupEdits(edits: string[]) {
  const entries = edits.map((edit, sequence) => {
    const [recordId, ...fileIds] = edit.split("+");
    return { sequence, item: { recordId }, fileIds } as OutboxEntry;
  });
  return Object.fromEntries(
    [...groupIntoQueues(entries)].map(([id, queue]) => [id, queue.map(({ sequence }) => sequence)]),
  );
}

test("edits without files keep their order across records", () => {
  expect(groupEdits(["a", "b", "a"])).toEqual({ main: [0, 1, 2] });
});

test("each record's files have their own queue", () => {
  expect(groupEdits(["a+file", "b+file", "a+file"])).toEqual({ a: [0, 2], b: [1] });
});

test("an edit waits for an earlier file of its record", () => {
  expect(groupEdits(["a+file", "a", "a+file", "b"])).toEqual({ a: [0], main: [3] });
});

test("a file waits for an earlier edit of its record", () => {
  expect(groupEdits(["a", "a+file", "a"])).toEqual({ main: [0] });
});
