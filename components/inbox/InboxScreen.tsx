import { router } from "expo-router";
import type { ReactElement } from "react";
import IconButton from "@/components/ui/IconButton";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import SignInPrompt from "@/components/ui/SignInPrompt";
import { useInbox, useInboxActions } from "@/lib/inbox/queries";
import { useIsSignedIn } from "@/lib/session/hooks";
import MessageList from "./MessageList";

export default function InboxScreen(): ReactElement {
  if (useIsSignedIn()) return <AccountInbox />;
  return (
    <Screen isTabRoot title="Inbox">
      <ScrollContent>
        <SignInPrompt
          icon="inbox"
          title="Never miss an update"
          message="Sign in to get messages from hosts, schedule changes and results in one place."
        />
      </ScrollContent>
    </Screen>
  );
}

function describeUnreadCount(unreadCount: number): string {
  return unreadCount > 0 ? `${unreadCount} unread` : "All caught up";
}

function AccountInbox(): ReactElement {
  const { query, inbox } = useInbox();
  const { markReadThrough } = useInboxActions();
  const newestMessage = inbox?.unreadCount ? inbox.messages[0] : undefined;

  return (
    <Screen
      isTabRoot
      title="Inbox"
      subtitle={inbox && describeUnreadCount(inbox.unreadCount)}
      query={query}
      actions={
        <>
          {newestMessage && (
            <IconButton
              icon="checkAll"
              label="Mark all read"
              onPress={() => markReadThrough(newestMessage)}
            />
          )}
          <IconButton
            icon="settings"
            label="Notification Settings"
            onPress={() => router.push("/notification-settings")}
          />
        </>
      }
    >
      <QueryBoundary query={{ ...query, data: inbox }}>
        {({ messages }) => <MessageList messages={messages} query={query} />}
      </QueryBoundary>
    </Screen>
  );
}
