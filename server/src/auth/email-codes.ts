import { randomInt } from "node:crypto";
import { getInstant } from "../clock.ts";
import type { Context } from "../context.ts";
import { hashToken } from "../database/tokens.ts";
import { ApiError } from "../http/errors.ts";
import { enqueueMail } from "../mail/outbox.ts";
import {
  countEmailCodeAttempt,
  deleteEmailCode,
  replaceEmailCode,
} from "./repository.ts";

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export function sendEmailCode(context: Context, email: string): void {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  context.database.transaction(() => {
    replaceEmailCode(context.database, {
      email,
      codeHash: hashToken(code),
      expiresAt: getInstant(context.clock, CODE_LIFETIME_MINUTES),
    });
    enqueueMail(context, {
      to: email,
      subject: `${code} is your Sidestage code`,
      priority: "urgent",
      lifetimeMinutes: CODE_LIFETIME_MINUTES,
      content: {
        heading: "Your Sidestage code",
        code,
        paragraphs: [
          `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, you can ignore this email.`,
        ],
      },
    });
  });
}

/** Call outside a transaction: a rollback would undo the count of a failed attempt. */
export function consumeEmailCode(
  context: Context,
  email: string,
  code: string,
): void {
  const stored = countEmailCodeAttempt(
    context.database,
    email,
    getInstant(context.clock),
  );
  if (!stored || stored.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError(
      "email_code_expired",
      `email has no active code; a code allows ${MAX_ATTEMPT_COUNT} attempts in ${CODE_LIFETIME_MINUTES} minutes`,
    );
  }
  if (stored.codeHash !== hashToken(code)) {
    throw new ApiError(
      "email_code_incorrect",
      "code does not match the code sent to email",
      {
        remainingAttemptCount: MAX_ATTEMPT_COUNT - stored.attemptCount,
      },
    );
  }
  deleteEmailCode(context.database, email);
}
