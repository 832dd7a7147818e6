import { describeAttentionItem, hasSharedFirstName } from "./wording";

const NOW = Date.parse("2027-06-27T00:00:00Z");

const ITEM = {
  competitionName: "Harbour",
  timeZone: "Pacific/Auckland",
  sectionName: "Tap Solo",
  profiles: [{ id: "ana", name: "Ana Tane" }],
  performerIds: ["ana"],
  dueAt: "2027-07-01T13:00:00Z",
  outstandingMinor: 900,
  currency: "GBP",
};

test.each([
  [
    { kind: "invite", dueAt: "2027-06-28T07:59:00Z" },
    "A place opened up for Ana",
    "Tap Solo · accept within 31 hours",
  ],
  [
    { kind: "payment", dueAt: "2027-06-27T00:24:30Z" },
    "Pay £9.00 to finish your order",
    "Harbour · held for 24 minutes",
  ],
  [
    { kind: "payment", invoiceNumber: "INV-1" },
    "Pay your £9.00 invoice",
    "Harbour · due\u00a02\u00a0Jul",
  ],
  [
    { kind: "music", dueAt: "2027-06-20T00:00:00Z" },
    "Add Ana’s music",
    "Tap Solo · was due\u00a020\u00a0Jun",
  ],
  [
    { kind: "questions", unansweredCount: 2 },
    "Answer 2 questions for Ana",
    "Tap Solo",
  ],
  [{ kind: "waiver" }, "Sign Ana’s waiver", "Harbour"],
  [
    { kind: "waiver", signerEmail: "a@example.com" },
    "Waiting for Ana’s waiver",
    "Sent to a@example.com",
  ],
  [
    { kind: "waiver", signerEmail: "a@example.com", hasMailFailed: true },
    "Resend Ana’s waiver",
    "Not sent to a@example.com",
  ],
])("describes %j", (overrides, title, subtitle) => {
  expect(describeAttentionItem({ ...ITEM, ...overrides }, NOW)).toMatchObject({
    title,
    subtitle,
  });
});

test("uses a group's whole name", () => {
  const item = {
    ...ITEM,
    kind: "music",
    profiles: [{ id: "group", name: "Bay Juniors" }],
    performerIds: ["ana", "mia"],
  };

  expect(describeAttentionItem(item, NOW).title).toBe("Add Bay Juniors’ music");
});

test.each([
  ["Mia Tane", "Add Ana’s music"],
  ["Ana Smith", "Add Ana Tane’s music"],
])(
  "with %s in the same account, the title is %s",
  (otherName, expectedTitle) => {
    const profiles = ["Ana Tane", otherName].map((name) => ({
      kind: "performer",
      name,
    }));

    const { title } = describeAttentionItem(
      { ...ITEM, kind: "music" },
      NOW,
      hasSharedFirstName(profiles),
    );

    expect(title).toBe(expectedTitle);
  },
);
