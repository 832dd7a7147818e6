import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { readResponse, type Api } from "@/lib/api/client";
import { describeError } from "@/lib/api/error-messages";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";
import { useIsSignedIn } from "@/lib/session/hooks";
import { useShowToast } from "@/lib/toast";

export type Preference = Schemas["NotificationPreference"];
export type Channel = Exclude<keyof Preference, "type">;

export const PREFERENCES_QUERY_KEY = [
  "user",
  "account",
  "notification-preferences",
] as const;

export function createPreferencesQuery(api: Api): {
  queryKey: typeof PREFERENCES_QUERY_KEY;
  queryFn(): Promise<Preference[]>;
} {
  return {
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: async () =>
      (await readResponse(api.GET("/notification-preferences"))).items,
  };
}

export function usePreferences(): UseQueryResult<Preference[]> {
  return useQuery({
    ...createPreferencesQuery(useApi()),
    enabled: useIsSignedIn(),
  });
}

/** Returns `preference` with its unconfirmed changes applied, and the function that makes one. */
export function useEditablePreference(
  preference: Preference,
): [Preference, (channel: Channel, isEnabled: boolean) => void] {
  const { type } = preference;
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const mutationKey = ["notification-preferences", type];
  const { mutate } = useMutation({
    mutationKey,
    // A scope runs its mutations in order, so the last tap wins.
    scope: { id: `preference:${type}` },
    mutationFn: (changes: Partial<Preference>) =>
      readResponse(
        api.PATCH("/notification-preferences/{type}", {
          params: { path: { type } },
          body: changes,
        }),
      ),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: PREFERENCES_QUERY_KEY }),
    onError: (error) => showToast({ message: describeError(error) }),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey, status: "pending" },
    select: (mutation) => mutation.state.variables,
  });
  return [
    Object.assign({}, preference, ...pendingChanges),
    (channel, isEnabled) => mutate({ [channel]: isEnabled }),
  ];
}
