import type { Currency, PaymentMethod } from "../http/fields.ts";

/** One attempt to pay an order. */
export interface PayableOrder {
  orderId: string;
  /** Unique per attempt. Use it as the provider's idempotency key and merchant reference. */
  paymentId: string;
  amountMinor: number;
  currency: Currency;
  description: string;
  /** Where the provider's page sends the user afterwards. Opening it proves nothing. */
  returnUrl: string;
}

export type GatewayMethod =
  { type: "card"; cardToken: string } | { type: "instalment" };

type PaymentResult =
  { status: "paid" | "failed" } | { status: "pending"; redirectUrl: string };

/** `paid` and `failed` are final. When the outcome is unknown, reject instead. */
export type PaymentStatus = PaymentResult["status"];

export interface PaymentGateway {
  /** Invoices are issued by the server itself; listing `invoice` enables them. */
  supportedMethods: readonly PaymentMethod[];
  /** How long the server waits for each call. */
  timeoutMs: number;
  createPayment(
    order: PayableOrder,
    method: GatewayMethod,
  ): Promise<PaymentResult>;
  getPaymentStatus(paymentId: string): Promise<PaymentStatus>;
  /**
   * Stops the payment unless it is already paid, and returns its status afterwards.
   * For an unknown id, returns `failed` only if no delayed request can still create it.
   */
  cancelPayment(paymentId: string): Promise<PaymentStatus>;
}
