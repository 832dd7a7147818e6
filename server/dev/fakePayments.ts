import express, { type Router } from "express";
import type { Config } from "../src/config.ts";
import type { PaymentGateway } from "../src/payments/gateway.ts";

export interface FakePayments extends PaymentGateway {
  /** Mounted at `/dev/payments`. */
  router: Router;
}

export function createFakePayments(_config: Config): FakePayments {
  return {
    supportedMethods: ["card", "instalment", "invoice"],
    router: express.Router(),
  };
}
