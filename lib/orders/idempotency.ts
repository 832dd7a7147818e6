import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { hasErrorCode } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";

type SendRequest = () => Promise<Schemas["Order"]>;
type PrepareRequest = (
  idempotencyKey: string,
) => SendRequest | Promise<SendRequest>;

/** True when the server may have carried out the request although it failed here. */
export function isOutcomeUnknown(error: unknown): boolean {
  return hasErrorCode(
    error,
    "server_unreachable",
    "payment_gateway_unavailable",
    "internal_error",
  );
}

/**
 * Returns a function that prepares a request with a new idempotency key and sends it. While its
 * outcome is unknown, an equal `input` sends the prepared request again, with the same key and body.
 */
export function useIdempotentAttempt(): (
  input: unknown,
  prepareRequest: PrepareRequest,
) => ReturnType<SendRequest> {
  const unansweredAttempt = useRef<{
    inputText: string;
    sendRequest: SendRequest;
  }>(null);

  return async (input, prepareRequest) => {
    const inputText = JSON.stringify(input);
    const attempt =
      unansweredAttempt.current?.inputText === inputText
        ? unansweredAttempt.current
        : { inputText, sendRequest: await prepareRequest(randomUUID()) };
    unansweredAttempt.current = null;
    try {
      return await attempt.sendRequest();
    } catch (error) {
      if (isOutcomeUnknown(error)) unansweredAttempt.current = attempt;
      throw error;
    }
  };
}
