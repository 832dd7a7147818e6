import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { atom, useAtom } from "jotai";
import { readResponse } from "@/lib/api/client";
import { describeError } from "@/lib/api/error-messages";
import type { Schemas } from "@/lib/api/types";
import { editEntry, useEntry } from "@/lib/entries/queries";
import { useApi, useRuntime } from "@/lib/runtime";
import { useShowToast } from "@/lib/toast";
import { useUpload, type Upload, type UploadTarget } from "./entry-upload";
import { FILE_SLOTS, type SlotPurpose } from "./slots";

/**
 * Reads the attached file in the same render as the upload. An `entry` prop arrives a render after
 * the upload ends, which would show an empty slot in between.
 */
export function useFileSlot(target: UploadTarget): {
  file: Schemas["EntryFile"] | null;
  upload: Upload | undefined;
} {
  const entry = useEntry(target.entryId).data;
  return {
    file: entry?.[FILE_SLOTS[target.purpose].fileField] ?? null,
    upload: useUpload(target),
  };
}

export function useEarlierUploads(
  purpose: SlotPurpose,
): UseQueryResult<Schemas["StoredFile"][]> {
  const api = useApi();
  return useQuery({
    queryKey: ["user", "entries", "uploads", purpose],
    queryFn: async () =>
      (
        await readResponse(
          api.GET("/files", { params: { query: { purpose } } }),
        )
      ).items,
    meta: { isTransient: true },
  });
}

/** A new code invalidates the entry's earlier one, so every panel must show the same code. */
const pairingCodesAtom = atom<
  Record<string, Schemas["PairingCode"] | undefined>
>({});

export function usePairingCode(entryId: string): {
  pairing: Schemas["PairingCode"] | undefined;
  creation: UseMutationResult<Schemas["PairingCode"], Error, void>;
} {
  const api = useApi();
  const [pairingCodes, setPairingCodes] = useAtom(pairingCodesAtom);
  const creation = useMutation({
    mutationFn: () =>
      readResponse(
        api.POST("/entries/{id}/pairing-codes", {
          params: { path: { id: entryId } },
        }),
      ),
    onSuccess: (pairing) =>
      setPairingCodes((codes) => ({ ...codes, [entryId]: pairing })),
  });
  return { pairing: pairingCodes[entryId], creation };
}

/** Detaches a file from its entry and offers Undo. The server keeps a detached file for reuse. */
export function useRemoveFile({
  entryId,
  purpose,
}: UploadTarget): UseMutationResult<void, Error, string> {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { idField, heading } = FILE_SLOTS[purpose];

  function showError(error: Error): void {
    showToast({ message: describeError(error) });
  }

  return useMutation({
    mutationFn: () => editEntry(runtime, entryId, { [idField]: null }),
    onSuccess(_result, fileId) {
      const restoreFile = (): void =>
        void editEntry(runtime, entryId, { [idField]: fileId }).catch(
          showError,
        );
      showToast({
        message: `${heading} removed`,
        action: { label: "Undo", onPress: restoreFile },
      });
    },
    onError: showError,
  });
}
