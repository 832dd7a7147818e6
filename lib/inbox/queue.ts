import type { ChangeQueue } from "@/lib/api/change-queue";
import { readResponse, type Api } from "@/lib/api/client";
import { createStoredAtom } from "@/lib/storage/stored-atom";
import {
  applyChangeToPages,
  type InboxChange,
  type InboxPages,
} from "./changes";

export const MESSAGES_QUERY_KEY = ["user", "messages"] as const;
export const INBOX_QUERY_KEY = [...MESSAGES_QUERY_KEY, "list"] as const;

/** The only possible refusal is of a message that another device deleted, which needs no toast. */
export const inboxQueue: ChangeQueue<InboxChange> = {
  pendingChangesAtom: createStoredAtom<InboxChange[]>(
    "user",
    "pending-inbox-changes",
    [],
  ),
  queryKey: MESSAGES_QUERY_KEY,
  sendChange,
  applyToCache: (queryClient, change) =>
    queryClient.setQueryData<InboxPages>(
      INBOX_QUERY_KEY,
      (data) => data && applyChangeToPages(data, change),
    ),
};

function sendChange(api: Api, change: InboxChange): Promise<unknown> {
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
