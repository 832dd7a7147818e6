import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { readResponse } from "@/lib/api/client";
import { describeError } from "@/lib/api/error-messages";
import { hasErrorCode } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { createEntriesQuery, type Entry } from "@/lib/entries/queries";
import { useApi } from "@/lib/runtime";
import { useIsSignedIn } from "@/lib/session/hooks";
import { useShowToast } from "@/lib/toast";

export function useCheckInWindows(): UseQueryResult<
  Schemas["CheckInWindow"][]
> {
  const api = useApi();
  return useQuery({
    queryKey: ["user", "entries", "check-in-windows"],
    queryFn: async () =>
      (await readResponse(api.GET("/check-in-windows"))).items,
    enabled: useIsSignedIn(),
  });
}

export function useCheckIn(
  entryId: string,
): UseMutationResult<Schemas["CheckIn"], Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: () =>
      readResponse(
        api.POST("/entries/{id}/check-in", {
          params: { path: { id: entryId } },
        }),
      ),
    onSuccess({ entryIds, checkedInAt }) {
      queryClient.setQueryData<Entry[]>(
        createEntriesQuery(api).queryKey,
        (entries) =>
          entries?.map((entry) =>
            entryIds.includes(entry.id) ? { ...entry, checkedInAt } : entry,
          ),
      );
      void notificationAsync(NotificationFeedbackType.Success);
      showToast({
        message:
          entryIds.length > 1
            ? `Checked in for ${entryIds.length} entries`
            : "You’re checked in",
      });
    },
    onError(error) {
      showToast({ message: describeError(error) });
      // The server's answer shows that the cached entry or its window is out of date.
      if (hasErrorCode(error, "already_checked_in", "check_in_not_open")) {
        void queryClient.invalidateQueries({ queryKey: ["user", "entries"] });
      }
    },
  });
}
