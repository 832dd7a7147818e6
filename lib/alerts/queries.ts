import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useDistanceUnit } from "@/lib/account/distance-unit";
import { readResponse } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";
import { useIsSignedIn } from "@/lib/session/hooks";
import { describeAlertStatus, type AlertArea } from "./area";

const ALERT_AREA_QUERY_KEY = ["user", "account", "alert-area"] as const;

/** The data is null until the user has set an area. */
export function useAlertArea(): UseQueryResult<AlertArea | null> {
  const api = useApi();
  return useQuery({
    queryKey: ALERT_AREA_QUERY_KEY,
    queryFn: async () => (await readResponse(api.GET("/alert-area"))).area,
    enabled: useIsSignedIn(),
  });
}

/** `label` is null while an account's area is unknown. */
export function useAlertStatus(): { isEnabled: boolean; label: string | null } {
  const { data: area, isEnabled: isSignedIn } = useAlertArea();
  const unit = useDistanceUnit();
  if (isSignedIn && area === undefined)
    return { isEnabled: false, label: null };
  return {
    isEnabled: area?.enabled === true,
    label: describeAlertStatus(area ?? null, unit),
  };
}

export function useSaveAlertArea(): UseMutationResult<
  AlertArea,
  Error,
  AlertArea
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: AlertArea) =>
      readResponse(api.PUT("/alert-area", { body })),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: ALERT_AREA_QUERY_KEY }),
  });
}

export function useRegions(
  country: Schemas["Country"],
): UseQueryResult<string[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["public", "regions", country],
    queryFn: async () =>
      (
        await readResponse(
          api.GET("/countries/{country}/regions", {
            params: { path: { country } },
          }),
        )
      ).items,
  });
}
