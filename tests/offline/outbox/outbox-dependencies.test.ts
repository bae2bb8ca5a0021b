import { listDependentEntries } from "@/offline/outbox/outbox-dependencies";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";

import RELEASED_ITEMS from "../../../test-cases/outbox-items-v1.json";

const ENTRIES = RELEASED_ITEMS.map((item, sequence) => ({ item, sequence }) as OutboxEntry);

test.each([
  ["leave.request", ["leave.withdraw"]],
  [
    "task.create",
    ["task.update", "task.claim", "task.set_status", "task.set_progress", "task.comment"],
  ],
  ["task.claim", ["task.set_status", "task.set_progress"]],
  ["task.set_status", ["task.set_progress"]],
  ["task.update", []],
  ["ticket.add_material", ["ticket.update_material", "ticket.remove_material"]],
  ["ticket.add_photo", []],
  [
    "shift.create",
    ["shift.update", "shift.assign", "shift.set_role", "shift.unassign", "shift.delete"],
  ],
  ["message.send", []],
])("discarding %s also discards %j", (kind, expectedKinds) => {
  const entry = ENTRIES.find(({ item }) => item.kind === kind)!;

  expect(listDependentEntries(ENTRIES, entry).map(({ item }) => item.kind)).toEqual(expectedKinds);
});
