import type { InfiniteData } from "@tanstack/react-query";
import type { Schemas } from "@/lib/api/types";

type Message = Schemas["Message"];

export type InboxPages = InfiniteData<Schemas["MessagePage"]>;

export interface Inbox {
  /** The loaded pages, newest first. Ids increase with time. */
  messages: Message[];
  /** Includes the pages that are not loaded. */
  unreadCount: number;
}

export type InboxChange =
  | { kind: "setRead"; message: Message; read: boolean }
  | { kind: "delete"; message: Message }
  | { kind: "restore"; message: Message }
  /** Covers `message` and every older one. */
  | { kind: "readThrough"; message: Message };

export function joinPages({ pages }: InboxPages): Inbox {
  return {
    messages: pages.flatMap((page) => page.items),
    unreadCount: pages[0]?.unreadCount ?? 0,
  };
}

function countUnread(messages: Message[]): number {
  return messages.filter((message) => !message.read).length;
}

function changeMessages(messages: Message[], change: InboxChange): Message[] {
  const { id } = change.message;
  switch (change.kind) {
    case "setRead":
      return messages.map((message) =>
        message.id === id ? { ...message, read: change.read } : message,
      );
    case "readThrough":
      return messages.map((message) =>
        message.id <= id ? { ...message, read: true } : message,
      );
    case "delete":
      return messages.filter((message) => message.id !== id);
    case "restore":
      return [
        ...messages.filter((message) => message.id > id),
        change.message,
        ...messages.filter((message) => message.id < id),
      ];
  }
}

/** Idempotent, so the result is right whether or not `inbox` already reflects `change`. */
export function applyInboxChange(inbox: Inbox, change: InboxChange): Inbox {
  const messages = changeMessages(inbox.messages, change);
  const unloadedUnreadCount =
    change.kind === "readThrough"
      ? 0
      : inbox.unreadCount - countUnread(inbox.messages);
  return { messages, unreadCount: unloadedUnreadCount + countUnread(messages) };
}

/** Moves every message to the first page. The others keep their cursors, for the next fetch. */
export function applyChangeToPages(
  data: InboxPages,
  change: InboxChange,
): InboxPages {
  const { messages, unreadCount } = applyInboxChange(joinPages(data), change);
  return {
    ...data,
    pages: data.pages.map((page, index) => ({
      ...page,
      items: index === 0 ? messages : [],
      unreadCount,
    })),
  };
}
