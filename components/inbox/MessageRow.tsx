import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import Badge from "@/components/ui/Badge";
import IconTile from "@/components/ui/IconTile";
import Text from "@/components/ui/Text";
import { useIsLargeText } from "@/lib/accessibility";
import type { Schemas } from "@/lib/api/types";
import { useInboxActions } from "@/lib/inbox/queries";
import { createThemedStyles, fonts, radii, spacing } from "@/lib/theme";
import { MESSAGE_TYPE_APPEARANCE } from "./message-types";
import SwipeRow from "./SwipeRow";

interface MessageRowProps {
  message: Schemas["Message"];
  sentLabel: string;
}

export default function MessageRow({
  message,
  sentLabel,
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { setRead, deleteMessage } = useInboxActions();
  const { icon, tone, label } = MESSAGE_TYPE_APPEARANCE[message.type];
  const source = message.competitionName ?? label;
  const labelParts = [
    !message.read && "Unread",
    message.title,
    message.mailFailure && "Not sent",
    source,
    sentLabel,
  ];

  return (
    <SwipeRow
      testID={`swipe:${message.id}`}
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      onPress={() => router.push(`/messages/${message.id}`)}
      toggleAction={{
        label: message.read ? "Mark unread" : "Mark read",
        icon: message.read ? "mail" : "mailRead",
        run: () => setRead(message, !message.read),
      }}
      removeAction={{
        label: "Delete",
        icon: "delete",
        run: () => deleteMessage(message),
      }}
    >
      <View style={styles.row}>
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <View style={styles.text}>
          <View style={styles.line}>
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              style={styles.fill}
            >
              {source}
            </Text>
            <Text
              variant={message.read ? "caption" : "label"}
              color={message.read ? "muted" : "accent"}
              isTabular
            >
              {sentLabel}
            </Text>
          </View>
          <View style={styles.line}>
            <Text
              variant="bodyStrong"
              numberOfLines={isLargeText ? 4 : 2}
              style={[styles.fill, message.read && styles.readTitle]}
            >
              {message.title}
            </Text>
            {message.mailFailure && <Badge label="Not sent" tone="danger" />}
            {!message.read && <View style={styles.unreadDot} />}
          </View>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {message.body.replace(/\s+/g, " ")}
          </Text>
        </View>
      </View>
    </SwipeRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  readTitle: { fontFamily: fonts.regular },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
