import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Divider from "@/components/ui/Divider";
import IconButton from "@/components/ui/IconButton";
import IconTile from "@/components/ui/IconTile";
import Notice from "@/components/ui/Notice";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import Text from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import { useInboxActions, useMessage } from "@/lib/inbox/queries";
import { getSubjectLink } from "@/lib/inbox/subject-link";
import { navigateBack } from "@/lib/navigation";
import { spacing } from "@/lib/theme";
import { formatDateTime } from "@/lib/time";
import LinkedText from "./LinkedText";
import { MESSAGE_TYPE_APPEARANCE } from "./message-types";

type Message = Schemas["Message"];

const MAIL_FAILURE_MESSAGES = {
  retrying:
    "Not sent. The email hasn’t gone through yet, and we’re still trying.",
  failed:
    "Not sent. The email couldn’t be delivered, and we’ve stopped trying.",
};

export default function MessageScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, message } = useMessage(id);

  return (
    <Screen
      title="Message"
      subtitle={message?.competitionName}
      actions={message && <MessageActions message={message} />}
    >
      <QueryBoundary query={{ ...query, data: message }}>
        {(loadedMessage) => <MessageContent key={id} message={loadedMessage} />}
      </QueryBoundary>
    </Screen>
  );
}

function MessageActions({ message }: { message: Message }): ReactElement {
  const { setRead, deleteMessage } = useInboxActions();

  function markUnreadAndClose(): void {
    setRead(message, false);
    navigateBack();
  }

  function deleteAndClose(): void {
    deleteMessage(message);
    navigateBack();
  }

  return (
    <>
      <IconButton
        icon="mail"
        label="Mark unread"
        onPress={markUnreadAndClose}
      />
      <IconButton
        icon="delete"
        label="Delete"
        color="danger"
        onPress={deleteAndClose}
      />
    </>
  );
}

function MessageContent({ message }: { message: Message }): ReactElement {
  const { setRead } = useInboxActions();
  const { icon, tone, label } = MESSAGE_TYPE_APPEARANCE[message.type];
  const link = getSubjectLink(message);

  const markRead = useEffectEvent(() => {
    if (!message.read) setRead(message, true);
  });
  useEffect(() => markRead(), []);

  return (
    <>
      <ScrollContent>
        {message.mailFailure && (
          <Notice
            tone="danger"
            icon="mail"
            message={MAIL_FAILURE_MESSAGES[message.mailFailure]}
          />
        )}
        <Card isPadded>
          <View style={styles.sender}>
            <IconTile icon={icon} tone={tone} size={44} />
            <View style={styles.senderText}>
              <Text variant="bodyStrong">
                {(message.type === "host_message" && message.hostName) || label}
              </Text>
              <Text variant="caption" color="muted">
                {formatDateTime(message.sentAt, undefined, "EEE d MMM yyyy")}
              </Text>
            </View>
          </View>
          <Divider />
          <Text role="heading" variant="title">
            {message.title}
          </Text>
          <LinkedText text={message.body} />
        </Card>
      </ScrollContent>
      <ActionBar>
        <Button label={link.label} onPress={() => router.push(link.href)} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  sender: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  senderText: { flex: 1 },
});
