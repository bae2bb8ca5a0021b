import { advanceReadCursor } from "@/lib/chat/read-progress";

import { buildMessage, listRange } from "../../support/chat";

test.each([
  ["follows the seen messages", listRange(1, 9), [3, 4, 5], 5],
  ["stops before a skipped message", listRange(1, 9), [3, 8, 9], 3],
  ["stays when only later messages were seen", listRange(1, 9), [8, 9], 2],
  ["stops at a gap in the history", [1, 2, 3, 8, 9], [3, 8, 9], 3],
])("a read mark at 2 %s", (_, storedNumbers, seenNumbers, expectedCursor) => {
  const history = storedNumbers.map((number) => buildMessage(number));

  const cursor = advanceReadCursor(history, 2, ({ sequenceNumber }) =>
    seenNumbers.includes(sequenceNumber),
  );

  expect(cursor).toBe(expectedCursor);
});
