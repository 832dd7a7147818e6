import type { PaymentMethod } from "../http/fields.ts";

export interface PaymentGateway {
  supportedMethods: readonly PaymentMethod[];
}
