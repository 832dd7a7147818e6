import type { OrderSummary } from "@/lib/orders/queries";
import { buildPaymentRows, getHeadlineAmount } from "./payment-rows";

function createOrder(fields: Partial<OrderSummary>) {
  return {
    state: "paid",
    totalMinor: 10800,
    refundDueMinor: 0,
    competition: { timeZone: "Pacific/Auckland" },
    ...fields,
  } as OrderSummary;
}

test("unpaid orders come first, and the rest are grouped by month at the venue", () => {
  const rows = buildPaymentRows([
    createOrder({ id: "a", createdAt: "2027-04-30T13:00:00Z" }),
    createOrder({ id: "b", createdAt: "2027-04-30T11:00:00Z" }),
    createOrder({
      id: "c",
      createdAt: "2027-03-01T00:00:00Z",
      state: "pending",
    }),
  ]);

  expect(rows.map(({ key }) => key)).toEqual([
    "To pay",
    "c",
    "May 2027",
    "a",
    "April 2027",
    "b",
  ]);
});

test.each<[Partial<OrderSummary>, number]>([
  [{}, 10800],
  [{ state: "pending", outstandingMinor: 900 }, 900],
  [{ refundDueMinor: 200 }, 200],
])("an order of 10800 with %j shows %i", (fields, expectedAmount) => {
  expect(getHeadlineAmount(createOrder(fields))).toBe(expectedAmount);
});
