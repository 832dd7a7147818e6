import { applyChangeToPages, applyInboxChange, joinPages } from "./changes";

const NEWER = { id: "3", read: false };
const OLDER = { id: "1", read: true };
const MIDDLE = { id: "2", read: false };
/** Five more unread messages are on pages that are not loaded. */
const INBOX = { messages: [NEWER, MIDDLE, OLDER], unreadCount: 7 };

test.each([
  [{ kind: "setRead", message: MIDDLE, read: true }, 6],
  [{ kind: "setRead", message: OLDER, read: false }, 8],
  [{ kind: "delete", message: MIDDLE }, 6],
  [{ kind: "delete", message: OLDER }, 7],
  [{ kind: "readThrough", message: MIDDLE }, 1],
])("%j leaves %i unread", (change, expectedCount) => {
  expect(applyInboxChange(INBOX, change).unreadCount).toBe(expectedCount);
});

test("restores a deleted message at its index", () => {
  const inbox = applyInboxChange(INBOX, { kind: "delete", message: MIDDLE });

  expect(applyInboxChange(inbox, { kind: "restore", message: MIDDLE })).toEqual(
    INBOX,
  );
});

test("ignores a restoration that the inbox already reflects", () => {
  expect(applyInboxChange(INBOX, { kind: "restore", message: MIDDLE })).toEqual(
    INBOX,
  );
});

describe("a change to a message on the second page", () => {
  const data = {
    pageParams: [null, "3"],
    pages: [
      { items: [NEWER], unreadCount: 7, nextCursor: "3" },
      { items: [MIDDLE, OLDER], unreadCount: 7, nextCursor: "1" },
    ],
  };
  const change = { kind: "delete", message: MIDDLE };

  test("shows in the joined inbox", () => {
    expect(joinPages(applyChangeToPages(data, change))).toEqual({
      messages: [NEWER, OLDER],
      unreadCount: 6,
    });
  });

  test("keeps the cursor of the next page", () => {
    expect(applyChangeToPages(data, change).pages.at(-1).nextCursor).toBe("1");
  });
});
