import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Button from "@/components/ui/Button";
import Divider from "@/components/ui/Divider";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import { useIsOnline } from "@/lib/api/connectivity";
import type { Schemas } from "@/lib/api/types";
import { useCheckIn } from "@/lib/check-in/queries";
import { useCheckInStatus } from "@/lib/check-in/status";
import { spacing } from "@/lib/theme";

/** A row for Entry Detail, with the divider that precedes it. */
export default function CheckInRow({
  entry,
}: {
  entry: Schemas["Entry"];
}): ReactElement | null {
  const status = useCheckInStatus(entry);
  const checkIn = useCheckIn(entry.id);
  const isOnline = useIsOnline();
  if (!status) return null;

  return (
    <>
      <Divider />
      {status.state === "checked_in" && (
        <ListRow
          title="Checked in"
          subtitle={`Arrived ${status.time}`}
          leading={<IconTile icon="check" tone="success" />}
        />
      )}
      {status.state === "upcoming" && (
        <ListRow
          title="Check-in"
          subtitle={`Opens ${status.time}`}
          leading={<IconTile icon="location" tone="neutral" />}
        />
      )}
      {status.state === "open" && (
        <>
          <ListRow
            title="Check-in is open"
            subtitle="Let the host know when you arrive"
            leading={<IconTile icon="location" />}
          />
          <Button
            label="Check in"
            isLoading={checkIn.isPending}
            disabledReason={
              isOnline ? null : "Connect to check in, or see the host’s desk."
            }
            onPress={checkIn.mutate}
            style={styles.button}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
