import { expect, test } from "vitest";
import {
  createTestHost,
  createTestUser,
} from "../../test/support/factories.ts";
import {
  APPROVED_CARD,
  arrangeCompetition,
  createInvoicedOrder,
  payOrder,
} from "../../test/support/orders.ts";

type RouteCase = ["get" | "post", string, object?];

/** A paid invoice, so that every document and action exists for its owner. */
async function arrangeRecords() {
  const { server, competition, entrant, section } = await arrangeCompetition();
  const order = await payOrder(
    entrant,
    await createInvoicedOrder(entrant, [section]),
  );
  const fillPath = (path: string) =>
    path
      .replace(":order", order.id)
      .replace(":entry", order.entries[0].id)
      .replace(":competition", competition.id);
  return { server, fillPath };
}

test.each<RouteCase>([
  ["get", "/orders/:order"],
  ["get", "/orders/:order/invoice.pdf"],
  ["get", "/orders/:order/receipt.pdf"],
  ["post", "/orders/:order/payments", APPROVED_CARD],
  ["post", "/orders/:order/cancellation"],
  ["get", "/entries/:entry/withdrawal"],
  ["post", "/entries/:entry/withdrawal"],
  ["post", "/entries/:entry/invite/acceptance"],
  [
    "post",
    "/entries/:entry/extras",
    { extras: [{ extraId: "extra", qty: 1 }] },
  ],
])("%s %s returns 404 to another account", async (method, path, body) => {
  const { server, fillPath } = await arrangeRecords();

  const response = await createTestUser(server)
    .client[method](fillPath(path))
    .send(body);

  expect(response.body.message).toMatch(/^(Order|Entry) \S+ was not found$/);
});

test.each<RouteCase>([
  ["get", "/host/competitions/:competition/orders"],
  ["get", "/host/competitions/:competition/refunds"],
  ["get", "/host/orders/:order"],
  ["post", "/host/orders/:order/payments", { amountMinor: 100 }],
  ["post", "/host/orders/:order/refunds", { amountMinor: 100 }],
  ["post", "/host/orders/:order/cancellation"],
  ["post", "/host/entries/:entry/cancellation"],
])("%s %s returns 404 to another host", async (method, path, body) => {
  const { server, fillPath } = await arrangeRecords();

  const response = await createTestHost(server)
    .client[method](fillPath(path))
    .send(body);

  expect(response.body.message).toMatch(
    /^(Competition|Order|Entry) \S+ was not found$/,
  );
});
