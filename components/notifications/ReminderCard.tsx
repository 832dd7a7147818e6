import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import CardList from "@/components/ui/CardList";
import Icon from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import SegmentedControl from "@/components/ui/SegmentedControl";
import Text from "@/components/ui/Text";
import { useEditUser, type User } from "@/lib/account/queries";
import { useAdapters } from "@/lib/adapters";
import { describeError } from "@/lib/api/error-messages";
import { useUser } from "@/lib/session/hooks";
import { spacing } from "@/lib/theme";
import { useShowToast } from "@/lib/toast";

const LEAD_OPTIONS = ([20, 10, 5] as const).map((value) => ({
  value,
  label: `${value} min`,
}));

export default function ReminderCard(): ReactElement {
  const { openExactAlarmSettings } = useAdapters().pushGateway;
  const showToast = useShowToast();
  const editUser = useEditUser();
  const savedLead = useUser().data?.reminderLeadMin;
  const lead = editUser.isPending
    ? editUser.variables.reminderLeadMin
    : savedLead;

  function changeLead(reminderLeadMin: User["reminderLeadMin"] | null): void {
    if (reminderLeadMin === null) return;
    editUser.mutate(
      { reminderLeadMin },
      { onError: (error) => showToast({ message: describeError(error) }) },
    );
  }

  return (
    <CardList>
      <View style={styles.lead}>
        <Text variant="bodyStrong">Remind me before each start</Text>
        <SegmentedControl
          label="Reminder time"
          options={LEAD_OPTIONS}
          value={lead ?? null}
          onChange={changeLead}
        />
        <Text variant="caption" color="muted">
          While the app is closed, a reminder can miss a delay, so we also
          message you if your time moves by 10 minutes or more.
        </Text>
      </View>
      {openExactAlarmSettings && (
        <ListRow
          leading={<IconTile icon="timer" tone="warning" />}
          title="Allow on-time reminders"
          subtitle="Android can hold a reminder for up to an hour unless “Alarms & reminders” is on."
          trailing={<Icon name="externalLink" color="muted" size={18} />}
          onPress={() => void openExactAlarmSettings()}
        />
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  lead: { gap: spacing.sm, padding: spacing.lg },
});
