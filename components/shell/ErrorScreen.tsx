import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import { useRuntime } from "@/lib/runtime";
import { createThemedStyles, spacing } from "@/lib/theme";

export default function ErrorScreen({
  retry,
}: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  const { queryClient } = useRuntime();

  // A cached response that a screen cannot render would fail again on every retry.
  function reloadData(): void {
    queryClient.removeQueries();
    void retry();
  }

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="error"
          tone="danger"
          title="Something went wrong"
          message="Your entries and drafts are safe. If trying again doesn’t help, reload everything while you’re online."
        >
          <Button label="Try again" onPress={retry} />
          <Button
            label="Reload everything"
            variant="secondary"
            onPress={reloadData}
          />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "center", padding: spacing.lg },
}));
