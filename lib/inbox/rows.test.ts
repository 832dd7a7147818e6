import { buildInboxRows } from "./rows";

/** Instants without an offset are in the device's zone, as the rows are. */
const NOW = Date.parse("2027-07-10T12:00");

function buildRows(...sentAts) {
  return buildInboxRows(
    sentAts.map((sentAt) => ({ id: sentAt, sentAt })),
    NOW,
  );
}

test("puts a heading above each group", () => {
  const rows = buildRows(
    "2027-07-10T09:12",
    "2027-07-10T00:00",
    "2027-07-09T23:59",
    "2027-07-08T10:00",
  );

  expect(rows.map((row) => row.title ?? row.kind)).toEqual([
    "Today",
    "message",
    "message",
    "Yesterday",
    "message",
    "Earlier",
    "message",
  ]);
});

test.each([
  ["2027-07-10T09:12", "09:12"],
  ["2027-07-06T09:12", "Tue"],
  ["2027-07-03T09:12", "3 Jul"],
  ["2026-12-18T09:12", "18 Dec 2026"],
])("labels %s as %s", (sentAt, sentLabel) => {
  expect(buildRows(sentAt)[1]).toMatchObject({ sentLabel });
});
