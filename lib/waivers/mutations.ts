import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { readResponse } from "@/lib/api/client";
import { applyEntryUpdate, type Entry } from "@/lib/entries/queries";
import { uploadFile } from "@/lib/files/upload-file";
import { useRuntime } from "@/lib/runtime";

interface Signature {
  signedName: string;
  imageDataUrl: string;
  /** The text that the signer read. The server refuses it if the host has changed it since. */
  text: string;
}

/** `onSigned` runs even if the form has closed, as it does when the socket reports the signature first. */
export function useSignWaiver(
  entryId: string,
  onSigned: () => void,
): UseMutationResult<Entry, Error, Signature> {
  const runtime = useRuntime();
  const { adapters, api, queryClient } = runtime;
  return useMutation({
    async mutationFn({ signedName, imageDataUrl, text }: Signature) {
      const file = adapters.fileTransfer.saveDataUrl(
        imageDataUrl,
        "signature.png",
      );
      const image = await uploadFile(runtime, { purpose: "signature", file });
      return readResponse(
        api.POST("/entries/{id}/waiver/signature", {
          params: { path: { id: entryId } },
          body: { signedName, signatureImageId: image.id, text },
        }),
      );
    },
    onSuccess(entry) {
      applyEntryUpdate(queryClient, entry);
      onSigned();
    },
    // The text may have changed, or a guardian may have signed first.
    onError: () =>
      void queryClient.invalidateQueries({ queryKey: ["user", "entries"] }),
  });
}

export function useRequestSignature(
  entryId: string,
): UseMutationResult<Entry, Error, string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (signerEmail: string) =>
      readResponse(
        api.POST("/entries/{id}/waiver/requests", {
          params: { path: { id: entryId } },
          body: { signerEmail },
        }),
      ),
    onSuccess: (entry) => applyEntryUpdate(queryClient, entry),
  });
}
