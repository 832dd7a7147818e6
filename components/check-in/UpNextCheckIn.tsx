import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import Text from "@/components/ui/Text";
import { useIsOnline } from "@/lib/api/connectivity";
import type { Schemas } from "@/lib/api/types";
import { useCheckIn } from "@/lib/check-in/queries";
import { useCheckInStatus } from "@/lib/check-in/status";

/** Check-in as it appears on the spotlight card. */
export default function UpNextCheckIn({
  entry,
}: {
  entry: Schemas["Entry"];
}): ReactElement | null {
  const status = useCheckInStatus(entry);
  const checkIn = useCheckIn(entry.id);
  const isOnline = useIsOnline();

  if (!status) return null;
  if (status.state === "checked_in")
    return <Badge label="Checked in" tone="success" icon="check" />;
  if (status.state === "open" && isOnline) {
    return (
      <Button
        label="Check in"
        variant="secondary"
        isCompact
        isLoading={checkIn.isPending}
        onPress={checkIn.mutate}
      />
    );
  }
  return (
    <Text variant="label" color="onHighlight" style={styles.note}>
      {status.state === "open"
        ? "Connect to check in"
        : `Check-in opens ${status.time}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { width: "100%" },
});
