import {
  createDraftFromOrder,
  EMPTY_DRAFT,
  omitEqualEntries,
  reconcileDraft,
  toOrderRequest,
} from "./draft";

const HELD_ORDER = {
  id: "order",
  state: "pending",
  holdExpiresAt: "2027-06-01T08:00:00.000Z",
  failureReason: null,
};
const COMPETITION = {
  id: "festival",
  sections: [{ id: "solo", questions: [{ id: "props" }] }],
  extras: [{ id: "programme", chargeMode: "optional" }],
};

function buildDraftEntry(overrides = {}) {
  return {
    id: "new",
    sectionId: "solo",
    profileIds: ["mia"],
    title: null,
    answers: {},
    extras: [],
    joinsWaitlist: false,
    isHeld: false,
    ...overrides,
  };
}

function buildDraft(overrides = {}) {
  return { ...EMPTY_DRAFT, ...overrides };
}

const EDITING_DRAFT = buildDraft({
  replacesOrderId: "order",
  entries: [buildDraftEntry({ id: "held", isHeld: true }), buildDraftEntry()],
});

test("a draft is unchanged while the order that it edits is held", () => {
  expect(reconcileDraft(EDITING_DRAFT, [HELD_ORDER])).toBe(EDITING_DRAFT);
});

test.each([
  ["paid", { state: "paid", holdExpiresAt: null }],
  ["invoiced", { holdExpiresAt: null }],
  ["cancelled", { state: "failed", failureReason: "withdrawn" }],
])(
  "only the added entries remain once the edited order is %s",
  (_, changes) => {
    expect(
      reconcileDraft(EDITING_DRAFT, [{ ...HELD_ORDER, ...changes }]),
    ).toMatchObject({ replacesOrderId: null, entries: [{ id: "new" }] });
  },
);

test("an expired hold returns its entries to the draft", () => {
  const expiredOrder = {
    ...HELD_ORDER,
    state: "failed",
    failureReason: "hold_expired",
  };

  expect(reconcileDraft(EDITING_DRAFT, [expiredOrder]).entries).toMatchObject([
    { id: "held", isHeld: false },
    { id: "new" },
  ]);
});

test("the draft of a held order replaces that order", () => {
  const draft = createDraftFromOrder({
    ...HELD_ORDER,
    codes: [],
    draftEntries: [{ sectionId: "solo" }],
  });

  expect(draft).toMatchObject({
    replacesOrderId: "order",
    entries: [{ sectionId: "solo", isHeld: true }],
  });
});

test("an order request leaves out waitlist entries", () => {
  const draft = buildDraft({
    entries: [
      buildDraftEntry({ joinsWaitlist: true }),
      buildDraftEntry({ profileIds: ["ana"] }),
    ],
  });

  expect(toOrderRequest(draft, COMPETITION).entries).toMatchObject([
    { profileIds: ["ana"] },
  ]);
});

test("an order request leaves out questions and extras that the host has removed", () => {
  const entry = buildDraftEntry({
    answers: { props: "A chair", removed: "Yes" },
    extras: [
      { extraId: "removed", qty: 1 },
      { extraId: "programme", qty: 2 },
    ],
  });

  const [{ answers, extras }] = toOrderRequest(
    buildDraft({ entries: [entry] }),
    COMPETITION,
  ).entries;

  expect({ answers, extras }).toEqual({
    answers: { props: "A chair" },
    extras: [{ extraId: "programme", qty: 2 }],
  });
});

test("entries with the same section and profiles are equal in any order", () => {
  const duo = buildDraftEntry({ profileIds: ["mia", "ana"] });

  expect(
    omitEqualEntries(
      [duo],
      [{ sectionId: "solo", profileIds: ["ana", "mia"] }],
    ),
  ).toEqual([]);
});
