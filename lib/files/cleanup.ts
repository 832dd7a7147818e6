import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useRuntime } from "@/lib/runtime";
import { dataOwnerIdAtom } from "@/lib/session/session";
import { cancelAllUploads } from "@/lib/uploads/entry-upload";

/**
 * Removes uploads and cached files at launch, at sign-out and when another user signs in. An
 * expired token keeps both, so that an interrupted upload can be retried. Mount it once.
 */
export function useFileCleanup(): void {
  const runtime = useRuntime();
  const dataOwnerId = useAtomValue(dataOwnerIdAtom);

  useEffect(() => {
    cancelAllUploads(runtime);
    runtime.adapters.fileTransfer.deleteCachedFiles();
  }, [runtime, dataOwnerId]);
}
