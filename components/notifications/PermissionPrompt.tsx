import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import { useAdapters } from "@/lib/adapters";
import { useIsPermissionDenied } from "@/lib/notifications/permission";
import { spacing } from "@/lib/theme";

/** Shows nothing while the system allows notifications. */
export default function PermissionPrompt(): ReactElement | null {
  const { pushGateway } = useAdapters();
  if (!useIsPermissionDenied()) return null;
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="bellOff" tone="warning" />}
        title="Notifications are off on this phone"
        subtitle="You won’t get push alerts or reminders until you allow them. Email and your inbox still work."
      />
      <View style={styles.action}>
        <Button
          label="Open phone settings"
          isCompact
          onPress={() => void pushGateway.openSystemSettings()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
