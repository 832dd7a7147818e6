import type { PaymentGateway } from "./gateway.ts";

export const invoiceOnlyGateway: PaymentGateway = {
  supportedMethods: ["invoice"],
};
