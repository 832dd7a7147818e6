import { useQuery } from "@tanstack/react-query";
import { useAdapters } from "@/lib/adapters";

/** Checks again on each return to the foreground, since the user changes it in system settings. */
export function useIsPermissionDenied(): boolean {
  const { pushGateway } = useAdapters();
  const { data: hasPermission } = useQuery({
    queryKey: ["public", "notification-permission"],
    queryFn: () => pushGateway.hasPermission(),
    staleTime: 0,
    networkMode: "always",
    meta: { isTransient: true },
  });
  return hasPermission === false;
}
