import { ApiError } from "../http/errors.ts";

export interface FieldIssue {
  path: string;
  message: string;
}

/** Reports rules that span fields in the same shape as a schema failure. */
export function assertNoIssues(issues: FieldIssue[]): void {
  if (issues.length === 0) return;
  const summary = issues.map(({ path, message }) => `${path}: ${message}`);
  throw new ApiError("validation_failed", summary.join("; "), { issues });
}
