import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import Text from "@/components/ui/Text";
import { useIsOnline } from "@/lib/api/connectivity";
import { spacing } from "@/lib/theme";
import { useRemoveFile } from "@/lib/uploads/queries";
import { FILE_SLOTS, type SlotPurpose } from "@/lib/uploads/slots";

interface FileActionsProps {
  entryId: string;
  purpose: SlotPurpose;
  fileId: string;
  isReplacing: boolean;
  onToggleReplacing(): void;
}

export default function FileActions({
  entryId,
  purpose,
  fileId,
  isReplacing,
  onToggleReplacing,
}: FileActionsProps): ReactElement {
  const { label } = FILE_SLOTS[purpose];
  const isOnline = useIsOnline();
  const removal = useRemoveFile({ entryId, purpose });

  if (isReplacing)
    return (
      <Button
        label="Keep this file"
        variant="secondary"
        isCompact
        onPress={onToggleReplacing}
      />
    );
  return (
    <>
      <View style={styles.actions}>
        <Button
          label="Replace"
          accessibilityLabel={`Replace ${label}`}
          icon="swap"
          variant="secondary"
          isCompact
          isDisabled={!isOnline}
          onPress={onToggleReplacing}
          style={styles.action}
        />
        <Button
          label="Remove"
          accessibilityLabel={`Remove ${label}`}
          icon="delete"
          variant="secondary"
          isCompact
          isDisabled={!isOnline}
          isLoading={removal.isPending}
          onPress={() => removal.mutate(fileId)}
          style={styles.action}
        />
      </View>
      {!isOnline && (
        <Text variant="caption" color="muted" isCentered>
          You’re offline. Connect to change the {label}.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
