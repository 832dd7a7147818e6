import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import { readResponse } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";
import { USER_QUERY_KEY } from "@/lib/session/session";

export type User = Schemas["User"];
type UserChanges = Partial<
  Pick<User, "displayName" | "distanceUnit" | "reminderLeadMin">
>;

interface PasswordChange {
  password: string;
  currentPassword?: string;
  code?: string;
}

export function useEditUser(): UseMutationResult<User, Error, UserChanges> {
  const api = useApi();
  return useMutation({
    mutationFn: (body: UserChanges) => readResponse(api.PATCH("/me", { body })),
    onSuccess: useUpdateCachedUser(),
  });
}

export function useChangePassword(): UseMutationResult<
  User,
  Error,
  PasswordChange
> {
  const api = useApi();
  return useMutation({
    mutationFn: (body: PasswordChange) =>
      readResponse(api.PUT("/me/password", { body })),
    onSuccess: useUpdateCachedUser(),
  });
}

/** A response that arrives after a sign-out is dropped. */
function useUpdateCachedUser(): (user: User) => void {
  const queryClient = useQueryClient();
  return (user) =>
    void queryClient.setQueryData<User>(USER_QUERY_KEY, (cached) =>
      cached?.id === user.id ? user : cached,
    );
}
