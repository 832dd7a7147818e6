import { describeError } from "@/lib/api/error-messages";
import { ApiError, hasErrorCode, type ErrorCode } from "@/lib/api/errors";
import { formatCount } from "@/lib/text";

const FIELD_BY_ERROR_CODE: Partial<
  Record<ErrorCode, "code" | "currentPassword" | "newPassword">
> = {
  email_code_incorrect: "code",
  email_code_expired: "code",
  credentials_incorrect: "currentPassword",
  password_too_common: "newPassword",
};

/** A refusal, as the message under the field that caused it. */
export interface CredentialErrors {
  code?: string;
  currentPassword?: string;
  newPassword?: string;
  /** An error that no field caused. */
  form: Error | null;
}

export function getCredentialErrors(error: Error | null): CredentialErrors {
  const field =
    error instanceof ApiError ? FIELD_BY_ERROR_CODE[error.code] : undefined;
  return field
    ? { [field]: describeRefusal(error), form: null }
    : { form: error };
}

function describeRefusal(error: Error | null): string {
  if (!hasErrorCode(error, "email_code_incorrect")) return describeError(error);
  const attemptCount = Number(error.details.remainingAttemptCount);
  return attemptCount > 0
    ? `That code isn’t right. You have ${formatCount(attemptCount, "try", "tries")} left.`
    : "That code isn’t right. Ask for a new one.";
}
