import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MESSAGE_TYPE_APPEARANCE } from "@/components/inbox/message-types";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import type { Schemas } from "@/lib/api/types";
import {
  useEditablePreference,
  type Channel,
} from "@/lib/notifications/preferences";
import { spacing } from "@/lib/theme";
import ChannelToggle from "./ChannelToggle";

const TYPE_DESCRIPTIONS: Record<
  Schemas["NotificationType"],
  { title: string; subtitle: string }
> = {
  host_message: {
    title: "Host messages",
    subtitle: "News from competitions you’ve entered",
  },
  entries_open: {
    title: "Entries opening",
    subtitle: "For favourites: the day before, then 15 minutes before",
  },
  schedule_out: {
    title: "Schedules",
    subtitle: "When one is out, or your time moves",
  },
  results_in: {
    title: "Results",
    subtitle: "When they’re released or corrected",
  },
  on_stage: {
    title: "On stage",
    subtitle:
      "Before your entries and favourites; email and in-app use the live time",
  },
  new_comp: {
    title: "New competitions",
    subtitle: "When one is listed in your alert area",
  },
};

const CHANNELS: { channel: Channel; label: string }[] = [
  { channel: "push", label: "Push" },
  { channel: "email", label: "Email" },
  { channel: "inApp", label: "In-app" },
];

export default function PreferenceRow({
  preference,
}: {
  preference: Schemas["NotificationPreference"];
}): ReactElement {
  const [channels, setChannel] = useEditablePreference(preference);
  const { icon, tone } = MESSAGE_TYPE_APPEARANCE[preference.type];
  const { title, subtitle } = TYPE_DESCRIPTIONS[preference.type];
  return (
    <View>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
      />
      <View style={styles.channels}>
        {CHANNELS.map(({ channel, label }) => (
          <ChannelToggle
            key={channel}
            label={label}
            accessibilityLabel={`${title}: ${label}`}
            isEnabled={channels[channel]}
            onChange={(isEnabled) => setChannel(channel, isEnabled)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  channels: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
