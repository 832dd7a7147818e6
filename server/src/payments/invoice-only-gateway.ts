import type { PaymentGateway } from "./gateway.ts";

function rejectCall(): Promise<never> {
  return Promise.reject(new Error("No payment provider is connected"));
}

/** For a deployment without a card or instalment provider. */
export const invoiceOnlyGateway: PaymentGateway = {
  supportedMethods: ["invoice"],
  timeoutMs: 0,
  createPayment: rejectCall,
  getPaymentStatus: rejectCall,
  cancelPayment: rejectCall,
};
