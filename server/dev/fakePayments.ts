import { appendFileSync, mkdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { Eta } from "eta";
import express, { type Router } from "express";
import type { Config } from "../src/config.ts";
import { formatMoney } from "../src/http/format.ts";
import type {
  PayableOrder,
  PaymentGateway,
  PaymentStatus,
} from "../src/payments/gateway.ts";

const APPROVED_CARD_TOKEN = "tok_approved";
const INSTALMENT_COUNT = 4;
const eta = new Eta({ views: import.meta.dirname });

type FakePayment = PayableOrder & { status: PaymentStatus };

export interface FakePayments extends PaymentGateway {
  /** Mounted at `/dev/payments`. */
  router: Router;
  /** The payments that took money, oldest first. */
  listCharges(): FakePayment[];
}

/** Card `tok_approved` is charged and any other is declined. Instalments are decided on a page. */
export function createFakePayments(config: Config): FakePayments {
  const ledger = openLedger(config.dataDirectory);

  function getStatus(paymentId: string): PaymentStatus {
    return ledger.payments.get(paymentId)?.status ?? "failed";
  }

  function finishPayment(paymentId: string, status: PaymentStatus): void {
    const payment = ledger.payments.get(paymentId);
    if (payment?.status === "pending") ledger.save({ ...payment, status });
  }

  const router = express.Router();
  router.use(express.urlencoded());
  router.get("/:paymentId", (request, response) => {
    const payment = ledger.payments.get(request.params.paymentId);
    if (!payment) return void response.sendStatus(404);
    if (payment.status !== "pending") {
      response.set("Refresh", `1; url=${payment.returnUrl}`);
    }
    response.send(renderPaymentPage(payment));
  });
  router.post("/:paymentId", (request, response) => {
    const isApproved = request.body?.decision === "approve";
    finishPayment(request.params.paymentId, isApproved ? "paid" : "failed");
    response.redirect(303, request.originalUrl);
  });

  return {
    supportedMethods: ["card", "instalment", "invoice"],
    timeoutMs: 10_000,
    router,
    listCharges: () =>
      [...ledger.payments.values()].filter(({ status }) => status === "paid"),
    async createPayment(order, method) {
      if (method.type === "instalment") {
        ledger.save({ ...order, status: "pending" });
        const redirectUrl = `${config.publicUrl}/dev/payments/${order.paymentId}`;
        return { status: "pending", redirectUrl };
      }
      const status =
        method.cardToken === APPROVED_CARD_TOKEN ? "paid" : "failed";
      ledger.save({ ...order, status });
      return { status };
    },
    getPaymentStatus: async (paymentId) => getStatus(paymentId),
    async cancelPayment(paymentId) {
      finishPayment(paymentId, "failed");
      return getStatus(paymentId);
    },
  };
}

/** An append-only file, because a real provider's records outlive a restart of this server. */
function openLedger(dataDirectory: string): {
  payments: Map<string, FakePayment>;
  save(payment: FakePayment): void;
} {
  mkdirSync(dataDirectory, { recursive: true });
  const filePath = path.join(dataDirectory, "fake-payments.jsonl");
  const payments = new Map(
    readFileSync(filePath, { encoding: "utf8", flag: "a+" })
      .split("\n")
      .filter(Boolean)
      .map((line) => JSON.parse(line) as FakePayment)
      .map((payment) => [payment.paymentId, payment]),
  );
  return {
    payments,
    save(payment) {
      appendFileSync(filePath, `${JSON.stringify(payment)}\n`);
      payments.set(payment.paymentId, payment);
    },
  };
}

function renderPaymentPage(payment: FakePayment): string {
  const { amountMinor, currency } = payment;
  return eta.render("payment-page", {
    ...payment,
    total: formatMoney(amountMinor, currency),
    instalmentCount: INSTALMENT_COUNT,
    instalment: formatMoney(
      Math.ceil(amountMinor / INSTALMENT_COUNT),
      currency,
    ),
  });
}
