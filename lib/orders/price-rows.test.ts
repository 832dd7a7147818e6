import { summariseLines } from "./price-rows";

function buildLine(overrides) {
  return { qty: 1, extraId: null, ticketTypeId: null, ...overrides };
}

test("adds up the entry fees, and each extra across entries", () => {
  const programme = buildLine({
    kind: "extra",
    extraId: "programme",
    description: "Programme",
    amountMinor: 1000,
  });

  const rows = summariseLines([
    buildLine({ kind: "entry", amountMinor: 2500 }),
    programme,
    buildLine({ kind: "entry", amountMinor: 3600 }),
    programme,
    buildLine({ kind: "discount", description: "STUDIO10", amountMinor: -810 }),
  ]);

  expect(rows).toEqual([
    { label: "Entry fees", amountMinor: 6100, isDiscount: false },
    { label: "Programme × 2", amountMinor: 2000, isDiscount: false },
    { label: "STUDIO10", amountMinor: -810, isDiscount: true },
  ]);
});
