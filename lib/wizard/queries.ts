import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { readResponse } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";
import { getPayableEntries, toOrderRequest } from "./draft";
import { attributeErrors } from "./problems";
import type { Wizard } from "./wizard-state";

/** Availability and prices change by the second on opening night, so no answer is reused. */
const UNCACHED = { staleTime: 0, gcTime: 0, meta: { isTransient: true } };

export function useEligibility(
  { draft, progress }: Wizard,
  sectionId: string,
  profileIds: string[],
): UseQueryResult<Schemas["Eligibility"]> {
  const api = useApi();
  const body = {
    profileIds,
    draftProfileIds: draft.entries
      .filter(
        (entry) =>
          entry.sectionId === sectionId && entry.id !== progress.entryId,
      )
      .flatMap((entry) => entry.profileIds),
    replacesOrderId: draft.replacesOrderId,
  };
  return useQuery({
    ...UNCACHED,
    queryKey: ["user", "profiles", "eligibility", sectionId, body],
    queryFn: () =>
      readResponse(
        api.POST("/sections/{id}/eligibility", {
          params: { path: { id: sectionId } },
          body,
        }),
      ),
    placeholderData: keepPreviousData,
  });
}

export function useQuote(
  { draft, competition }: Wizard,
  isEnabled: boolean,
): UseQueryResult<Schemas["Quote"]> {
  const api = useApi();
  const entries = getPayableEntries(draft);
  const body = {
    ...toOrderRequest(draft, competition),
    ignoreEntryWindow: competition.entryWindowState === "not_open",
  };
  const entryIds = entries.map(({ id }) => id);
  return useQuery({
    ...UNCACHED,
    queryKey: ["user", "orders", "quote", body, entryIds],
    queryFn: () =>
      attributeErrors(
        readResponse(api.POST("/orders/quote", { body })),
        entryIds,
      ),
    enabled: isEnabled && entries.length > 0,
  });
}

/** Checks a code together with those already in the draft, and adds it. */
export function useAddCode({
  competition,
  draft,
  updateDraft,
}: Wizard): UseMutationResult<Schemas["AppliedCode"][], Error, string> {
  const api = useApi();
  return useMutation({
    async mutationFn(codeText: string) {
      const { items } = await readResponse(
        api.POST("/competitions/{id}/code-checks", {
          params: { path: { id: competition.id } },
          body: {
            codes: [...draft.codes.map(({ code }) => code), codeText],
            replacesOrderId: draft.replacesOrderId,
          },
        }),
      );
      return items;
    },
    onSuccess: (codes) => updateDraft((current) => ({ ...current, codes })),
  });
}
