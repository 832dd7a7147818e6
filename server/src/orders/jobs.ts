import type { Job } from "../context.ts";
import { invoiceMailJob } from "./documents/invoices.ts";
import { reconcileAllPayments } from "./payment/reconciliation.ts";
import { expireHoldsAndInvites } from "./transitions.ts";

export const jobs: Job[] = [
  {
    name: "reconcile_payments",
    intervalSeconds: 15,
    run: reconcileAllPayments,
  },
  {
    name: "expire_holds_and_invites",
    intervalSeconds: 5,
    run: expireHoldsAndInvites,
  },
  invoiceMailJob,
];
