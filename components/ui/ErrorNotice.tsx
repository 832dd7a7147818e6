import type { ReactElement } from "react";
import { describeError } from "@/lib/api/error-messages";
import Notice from "./Notice";

/** Shows a failed action in users' words, and nothing while `error` is null. */
export default function ErrorNotice({
  error,
}: {
  error: Error | null;
}): ReactElement | null {
  return error && <Notice tone="danger" message={describeError(error)} />;
}
