import type { ReactElement } from "react";
import ListSkeleton from "@/components/ui/ListSkeleton";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import SignInPrompt from "@/components/ui/SignInPrompt";
import Skeleton from "@/components/ui/Skeleton";
import { useNow } from "@/lib/clock";
import { useEntries } from "@/lib/entries/queries";
import { useIsSignedIn } from "@/lib/session/hooks";
import { radii } from "@/lib/theme";
import MyCompsList from "./MyCompsList";

export default function MyCompsScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const entriesQuery = useEntries();
  const now = useNow();

  return (
    <Screen
      title="My Comps"
      subtitle={`${new Date(now).getFullYear()} season`}
      isTabRoot
      query={entriesQuery}
    >
      {isSignedIn ? (
        <QueryBoundary query={entriesQuery} skeleton={<MyCompsSkeleton />}>
          {(entries) => <MyCompsList entries={entries} now={now} />}
        </QueryBoundary>
      ) : (
        <ScrollContent>
          <SignInPrompt
            icon="trophy"
            title="Your season, in one place"
            message="Sign in to count down to your next competition and see what’s left to do for each entry."
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

function MyCompsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={146} radius={radii.highlight} />
      <ListSkeleton rowCount={3} />
      <ListSkeleton rowCount={2} />
    </>
  );
}
