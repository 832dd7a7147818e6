import { z } from "zod";

const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  limit_exceeded: 400,
  unauthenticated: 401,
  not_found: 404,
  duplicate_record: 409,
  record_in_use: 409,
  invalid_state: 409,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  storage_failed: 507,

  email_code_incorrect: 400,
  email_code_expired: 400,
  credentials_incorrect: 400,
  password_too_common: 400,
  identity_token_invalid: 400,
  identity_provider_disabled: 400,
  email_verification_required: 409,
  identity_provider_unavailable: 502,

  profile_has_entries: 409,

  roster_size_invalid: 400,
  birth_date_required: 400,
  performer_ineligible: 400,
  performer_already_entered: 409,
  entries_not_open: 409,
  entries_closed: 409,
  late_code_required: 409,
  competition_started: 409,
  competition_finished: 409,
  section_full: 409,
  section_not_full: 409,
  invite_expired: 409,

  code_invalid: 400,
  code_expired: 400,
  code_exhausted: 409,
  code_combination_invalid: 400,
  payment_method_unavailable: 400,
  billing_address_required: 400,
  idempotency_key_reused: 409,
  hold_expired: 409,
  order_not_payable: 409,
  payment_in_progress: 409,
  payment_declined: 402,
  payment_gateway_unavailable: 502,

  tickets_unavailable: 409,
  tickets_sold_out: 409,
  ticket_already_used: 409,

  file_empty: 400,
  file_not_audio: 400,
  file_type_unsupported: 400,
  file_too_large: 413,
  storage_quota_exceeded: 413,
  pairing_code_invalid: 404,
  waiver_link_invalid: 404,
  waiver_already_signed: 409,

  schedule_not_published: 404,
  check_in_not_open: 409,
  already_checked_in: 409,
  results_not_released: 404,
  import_invalid: 400,
} as const;

type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorSchema = z
  .object({
    code: z
      .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
      .meta({ id: "ErrorCode" }),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: "Error" });

/** `message` is for developers. The app builds users' wording from `code` and `details`. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

/** Returns `record`, or throws the 404 that a missing and another owner's record both get. */
export function requireFound<Entity>(
  record: Entity | undefined,
  entityName: string,
  id: string,
): Entity {
  if (record === undefined) {
    throw new ApiError("not_found", `${entityName} ${id} was not found`);
  }
  return record;
}

/** Refuses `count` above `limit`, naming the limit in the message and in `details`. */
export function assertWithinLimit(
  limitName: string,
  count: number,
  limit: number,
): void {
  if (count <= limit) return;
  throw new ApiError(
    "limit_exceeded",
    `${limitName} must be at most ${limit}, received ${count}`,
    { limitName, limit },
  );
}

export interface FieldIssue {
  path: string;
  message: string;
}

function createValidationError(issues: FieldIssue[]): ApiError {
  const summary = issues.map(
    ({ path, message }) => `${path || "input"}: ${message}`,
  );
  return new ApiError("validation_failed", summary.join("; "), { issues });
}

/** Reports rules that span fields in the same shape as a schema failure. */
export function assertNoIssues(issues: FieldIssue[]): void {
  if (issues.length > 0) throw createValidationError(issues);
}

const MAX_REPORTED_ISSUE_COUNT = 50;

/** Parses client input, or throws `validation_failed` with the path of each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ path: issue.path.join("."), message: issue.message }));
  throw createValidationError(issues);
}
