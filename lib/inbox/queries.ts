import {
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { readResponse, type Api } from "@/lib/api/client";
import { describeError } from "@/lib/api/error-messages";
import { BACKGROUND_FETCH_OPTIONS } from "@/lib/api/query-client";
import type { Schemas } from "@/lib/api/types";
import { useApi, type Runtime } from "@/lib/runtime";
import { useIsSignedIn } from "@/lib/session/hooks";
import { useShowToast } from "@/lib/toast";
import { applyInboxChange, type Inbox, type InboxChange } from "./changes";

type Message = Schemas["Message"];
type MessagePage = Schemas["MessagePage"];

const MESSAGES_QUERY_KEY = ["user", "messages"] as const;
const INBOX_MUTATION_KEY = ["inbox"];

interface InboxResult {
  query: UseInfiniteQueryResult<Inbox>;
  /** The query's data, with the changes that the server has yet to confirm. */
  inbox: Inbox | undefined;
}

interface InboxActions {
  setRead(message: Message, read: boolean): void;
  markReadThrough(newestMessage: Message): void;
  deleteMessage(message: Message): void;
}

function joinPages({ pages }: InfiniteData<MessagePage>): Inbox {
  return {
    messages: pages.flatMap((page) => page.items),
    unreadCount: pages[0]?.unreadCount ?? 0,
  };
}

function createInboxQuery(api: Api): {
  queryKey: QueryKey;
  queryFn(context: { pageParam: string | null }): Promise<MessagePage>;
  initialPageParam: string | null;
  getNextPageParam(page: MessagePage): string | undefined;
} {
  return {
    queryKey: [...MESSAGES_QUERY_KEY, "list"],
    queryFn: ({ pageParam }) =>
      readResponse(
        api.GET("/messages", {
          params: { query: { cursor: pageParam ?? undefined } },
        }),
      ),
    // Null, unlike undefined, survives the JSON of the stored cache.
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Refetches the inbox of a closed app, so that a notification's message opens offline. */
export function refreshInbox({ api, queryClient }: Runtime): Promise<void> {
  return queryClient.prefetchInfiniteQuery({
    ...createInboxQuery(api),
    ...BACKGROUND_FETCH_OPTIONS,
  });
}

export function useInbox(): InboxResult {
  const query = useInfiniteQuery({
    ...createInboxQuery(useApi()),
    select: joinPages,
    enabled: useIsSignedIn(),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: INBOX_MUTATION_KEY, status: "pending" },
    select: (mutation) => mutation.state.variables as InboxChange,
  });
  const inbox = useMemo(
    () => query.data && pendingChanges.reduce(applyInboxChange, query.data),
    [query.data, pendingChanges],
  );
  return { query, inbox };
}

export function useUnreadCount(): number {
  return useInbox().inbox?.unreadCount ?? 0;
}

/** Prefers the inbox's copy, and fetches for a message that is not listed, such as a push-only one. */
export function useMessage(id: string): {
  query: UseQueryResult<Message>;
  message: Message | undefined;
} {
  const api = useApi();
  const listedMessage = useInbox().inbox?.messages.find(
    (message) => message.id === id,
  );
  const query = useQuery({
    queryKey: [...MESSAGES_QUERY_KEY, "detail", id],
    queryFn: () =>
      readResponse(api.GET("/messages/{id}", { params: { path: { id } } })),
    initialData: listedMessage,
    enabled: useIsSignedIn() && !listedMessage,
    meta: { isTransient: true },
  });
  return { query, message: listedMessage ?? query.data };
}

function sendInboxChange(api: Api, change: InboxChange): Promise<unknown> {
  const params = { path: { id: change.message.id } };
  switch (change.kind) {
    case "setRead":
      return readResponse(
        api.PATCH("/messages/{id}", { params, body: { read: change.read } }),
      );
    case "readThrough":
      return readResponse(
        api.POST("/messages/read", {
          body: { newestMessageId: change.message.id },
        }),
      );
    case "delete":
      return readResponse(api.DELETE("/messages/{id}", { params }));
    case "restore":
      return readResponse(api.POST("/messages/{id}/restoration", { params }));
  }
}

export function useInboxActions(): InboxActions {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { mutate } = useMutation({
    mutationKey: INBOX_MUTATION_KEY,
    // A scope runs its mutations in order, so Undo cannot overtake its deletion.
    scope: { id: "inbox" },
    mutationFn: (change: InboxChange) => sendInboxChange(api, change),
    // The change stays pending, and so on screen, until the refetch includes it.
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: MESSAGES_QUERY_KEY }),
    onError: (error) => showToast({ message: describeError(error) }),
  });

  return {
    setRead: (message, read) => mutate({ kind: "setRead", message, read }),
    markReadThrough: (message) => mutate({ kind: "readThrough", message }),
    deleteMessage(message) {
      mutate({ kind: "delete", message });
      showToast({
        message: "Message deleted",
        action: {
          label: "Undo",
          onPress: () => mutate({ kind: "restore", message }),
        },
      });
    },
  };
}
