import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { describeError } from "@/lib/api/error-messages";
import { hasErrorCode } from "@/lib/api/errors";
import { useIsSignedIn } from "@/lib/session/hooks";
import { spacing } from "@/lib/theme";
import Button from "./Button";
import EmptyState from "./EmptyState";
import ListSkeleton from "./ListSkeleton";
import SignInPrompt from "./SignInPrompt";

type BoundaryQuery<Data> = Pick<
  UseQueryResult<Data>,
  "data" | "error" | "isPaused" | "isFetching" | "isEnabled"
> & {
  refetch(): unknown;
};

interface QueryBoundaryProps<Data> {
  query: BoundaryQuery<Data>;
  /** Placeholders in the shape of the content. */
  skeleton?: ReactNode;
  /** Set inside content that already has page margins and scrolls. */
  isInline?: boolean;
  children(data: Data): ReactNode;
}

/** Renders cached data whenever it exists, and otherwise the guest, offline, error or loading state. */
export default function QueryBoundary<Data>({
  query,
  skeleton,
  isInline,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  const fallback = <QueryFallback query={query} skeleton={skeleton} />;
  return isInline ? (
    fallback
  ) : (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      {fallback}
    </ScrollView>
  );
}

function QueryFallback({
  query,
  skeleton,
}: Pick<QueryBoundaryProps<unknown>, "query" | "skeleton">): ReactNode {
  const isSignedIn = useIsSignedIn();
  if (!query.isEnabled && !isSignedIn) {
    return (
      <SignInPrompt
        icon="lock"
        title="Sign in to see this"
        message="It belongs to your account."
      />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="offline"
        tone="warning"
        title="You’re offline"
        message="This isn’t saved on your phone yet. It will load when you’re back online."
      />
    );
  }
  if (query.error && !query.isFetching) {
    const title = hasErrorCode(query.error, "not_found")
      ? "Not found"
      : "That didn’t load";
    return (
      <EmptyState
        icon="error"
        tone="danger"
        title={title}
        message={describeError(query.error)}
      >
        <Button label="Retry" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.skeleton}
    >
      {skeleton ?? <ListSkeleton />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { padding: spacing.lg },
  skeleton: { gap: spacing.md },
});
