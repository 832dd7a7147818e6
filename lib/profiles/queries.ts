import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { readResponse } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";
import { useIsSignedIn } from "@/lib/session/hooks";

export type Profile = Schemas["Profile"];

export type ProfileFields = Pick<
  Profile,
  "name" | "school" | "dateOfBirth" | "memberProfileIds"
> & {
  /** Null derives it from `name`; omitted keeps the stored choice. */
  publicName?: string | null;
};

const PROFILES_QUERY_KEY = ["user", "profiles"] as const;

export function useProfiles(): UseQueryResult<Profile[]> {
  const api = useApi();
  return useQuery({
    queryKey: PROFILES_QUERY_KEY,
    queryFn: async () => (await readResponse(api.GET("/profiles"))).items,
    enabled: useIsSignedIn(),
  });
}

/** Creates a profile of `kind`, or edits the one with `id`. */
export function useSaveProfile(
  kind: Profile["kind"],
  id?: string,
): UseMutationResult<Profile, Error, ProfileFields> {
  const api = useApi();
  const updateProfiles = useUpdateCachedProfiles();
  return useMutation({
    mutationFn: (fields: ProfileFields) =>
      id
        ? readResponse(
            api.PATCH("/profiles/{id}", {
              params: { path: { id } },
              body: fields,
            }),
          )
        : readResponse(api.POST("/profiles", { body: { ...fields, kind } })),
    onSuccess: (saved) =>
      updateProfiles((profiles) =>
        profiles.some((profile) => profile.id === saved.id)
          ? profiles.map((profile) =>
              profile.id === saved.id ? saved : profile,
            )
          : [...profiles, saved],
      ),
  });
}

export function useDeleteProfile(
  id: string,
  onDeleted: () => void,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const updateProfiles = useUpdateCachedProfiles();
  return useMutation({
    mutationFn: () =>
      readResponse(api.DELETE("/profiles/{id}", { params: { path: { id } } })),
    onSuccess() {
      onDeleted();
      updateProfiles((profiles) =>
        profiles.filter((profile) => profile.id !== id),
      );
    },
  });
}

/** Shows a change at once, then refetches for its effects on other profiles. */
function useUpdateCachedProfiles(): (
  update: (profiles: Profile[]) => Profile[],
) => void {
  const queryClient = useQueryClient();
  return (update) => {
    queryClient.setQueryData<Profile[]>(
      PROFILES_QUERY_KEY,
      (profiles) => profiles && update(profiles),
    );
    void queryClient.invalidateQueries({ queryKey: PROFILES_QUERY_KEY });
  };
}
