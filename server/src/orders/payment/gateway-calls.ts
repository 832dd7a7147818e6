import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import type { PaymentGateway } from "../../payments/gateway.ts";

const lastTasksByOrderId = new Map<string, Promise<unknown>>();

/** Runs one order's tasks in turn, so that a second tap sees the outcome of the first. */
export async function runWithOrderLock<Result>(
  orderId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const previousTask = lastTasksByOrderId.get(orderId) ?? Promise.resolve();
  const currentTask = previousTask.then(task, task);
  lastTasksByOrderId.set(orderId, currentTask);
  try {
    return await currentTask;
  } finally {
    if (lastTasksByOrderId.get(orderId) === currentTask) {
      lastTasksByOrderId.delete(orderId);
    }
  }
}

/** A timeout or a rejection leaves the outcome unknown, so the payment stays pending. */
export async function callGateway<Result>(
  context: Context,
  orderId: string,
  call: (gateway: PaymentGateway) => Promise<Result>,
): Promise<Result> {
  const gateway = context.paymentGateway;
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new Error(`No answer within timeoutMs ${gateway.timeoutMs}`);
    timer = setTimeout(reject, gateway.timeoutMs, error);
  });
  try {
    return await Promise.race([call(gateway), timeout]);
  } catch (error) {
    context.logger.warn({ err: error, orderId }, "payment gateway call failed");
    throw new ApiError(
      "payment_gateway_unavailable",
      `The payment gateway did not answer for order ${orderId}; repeating the request cannot charge twice`,
      { orderId },
    );
  } finally {
    clearTimeout(timer);
  }
}
