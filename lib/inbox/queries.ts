import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { useMemo } from "react";
import { readResponse, type Api } from "@/lib/api/client";
import { BACKGROUND_FETCH_OPTIONS } from "@/lib/api/query-client";
import type { Schemas } from "@/lib/api/types";
import { useApi, type Runtime } from "@/lib/runtime";
import { useIsSignedIn } from "@/lib/session/hooks";
import { useShowToast } from "@/lib/toast";
import {
  applyInboxChange,
  joinPages,
  type Inbox,
  type InboxChange,
} from "./changes";
import { INBOX_QUERY_KEY, inboxQueue, MESSAGES_QUERY_KEY } from "./queue";

type Message = Schemas["Message"];
type MessagePage = Schemas["MessagePage"];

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

function createInboxQuery(api: Api): {
  queryKey: QueryKey;
  queryFn(context: { pageParam: string | null }): Promise<MessagePage>;
  initialPageParam: string | null;
  getNextPageParam(page: MessagePage): string | undefined;
} {
  return {
    queryKey: INBOX_QUERY_KEY,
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
  const pendingChanges = useAtomValue(inboxQueue.pendingChangesAtom);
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

/** Each change shows at once, and is sent when the network allows. */
export function useInboxActions(): InboxActions {
  const setPendingChanges = useSetAtom(inboxQueue.pendingChangesAtom);
  const showToast = useShowToast();

  function enqueueChange(change: InboxChange): void {
    setPendingChanges((changes) => [...changes, change]);
  }

  return {
    setRead: (message, read) =>
      enqueueChange({ kind: "setRead", message, read }),
    markReadThrough: (message) =>
      enqueueChange({ kind: "readThrough", message }),
    deleteMessage(message) {
      enqueueChange({ kind: "delete", message });
      showToast({
        message: "Message deleted",
        action: {
          label: "Undo",
          onPress: () => enqueueChange({ kind: "restore", message }),
        },
      });
    },
  };
}
