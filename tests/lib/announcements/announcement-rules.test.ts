import type { AnnouncementRead, OutboxItem } from "@/api/generated/api.schemas";
import {
  applyPendingConfirmations,
  mergeAnnouncement,
  needsConfirmation,
} from "@/lib/announcements/announcement-rules";

const NOW = Date.parse("2027-01-15T09:00:00Z");
const ANNOUNCEMENT = {
  id: "announcement",
  revision: 2,
  confirmedRevision: 0,
  endAt: "2027-01-20T21:00:00Z",
  withdrawnAt: null,
} as AnnouncementRead;

test.each([
  [{}, true],
  [{ confirmedRevision: 1 }, true],
  [{ confirmedRevision: 2 }, false],
  [{ confirmedRevision: null }, false],
  [{ endAt: "2027-01-14T21:00:00Z" }, false],
  [{ withdrawnAt: "2027-01-15T08:00:00Z" }, false],
])("an announcement with %j needs confirmation: %s", (overrides, expected) => {
  expect(needsConfirmation({ ...ANNOUNCEMENT, ...overrides }, NOW)).toBe(expected);
});

test.each([
  [2, 2],
  [1, 0],
])("a queued confirmation of revision %i gives confirmedRevision %i", (revision, expected) => {
  const item = {
    kind: "announcement.confirm",
    recordId: "announcement",
    payload: { revision },
  } as OutboxItem;

  expect(applyPendingConfirmations(ANNOUNCEMENT, [item]).confirmedRevision).toBe(expected);
});

test("a slow response does not undo a confirmation", () => {
  const cached = { ...ANNOUNCEMENT, confirmedRevision: 2 };

  expect(mergeAnnouncement(cached, ANNOUNCEMENT).confirmedRevision).toBe(2);
});
