import Constants from "expo-constants";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import ProfilesCard from "@/components/profiles/ProfilesCard";
import Button from "@/components/ui/Button";
import CardList from "@/components/ui/CardList";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import ListSkeleton from "@/components/ui/ListSkeleton";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import SectionHeading from "@/components/ui/SectionHeading";
import SignInPrompt from "@/components/ui/SignInPrompt";
import Skeleton from "@/components/ui/Skeleton";
import Text from "@/components/ui/Text";
import { useSignOut } from "@/lib/account/sign-out";
import { useProfiles } from "@/lib/profiles/queries";
import { useIsSignedIn, useUser } from "@/lib/session/hooks";
import { radii } from "@/lib/theme";
import DistanceUnitRow from "./DistanceUnitRow";
import PrivacyPolicyLink from "./PrivacyPolicyLink";
import UserCard from "./UserCard";

export default function AccountScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const userQuery = useUser();
  return (
    <Screen
      title="Account"
      subtitle={
        isSignedIn ? "Performers, payments and settings" : "Browsing as a guest"
      }
      isTabRoot
      query={userQuery}
    >
      {isSignedIn ? <SignedInContent /> : <GuestContent />}
    </Screen>
  );
}

function GuestContent(): ReactElement {
  return (
    <ScrollContent>
      <SignInPrompt
        icon="person"
        title="One account for the whole family"
        message="Sign in to add your performers, enter competitions and keep every payment and ticket together."
      />
      <SectionHeading title="Settings" />
      <CardList>
        <DistanceUnitRow />
      </CardList>
      <AppFooter />
    </ScrollContent>
  );
}

function SignedInContent(): ReactElement {
  const userQuery = useUser();
  const profilesQuery = useProfiles();
  const signOut = useSignOut();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);

  return (
    <ScrollContent
      onRefresh={() =>
        Promise.all([userQuery.refetch(), profilesQuery.refetch()])
      }
    >
      <QueryBoundary
        query={userQuery}
        isInline
        skeleton={<Skeleton height={96} radius={radii.highlight} />}
      >
        {(user) => <UserCard user={user} />}
      </QueryBoundary>

      <SectionHeading title="Performers and groups" />
      <QueryBoundary
        query={profilesQuery}
        isInline
        skeleton={<ListSkeleton rowCount={3} />}
      >
        {(profiles) => <ProfilesCard profiles={profiles} />}
      </QueryBoundary>

      <SectionHeading title="Purchases" />
      <CardList>
        <ListRow
          title="Payments"
          subtitle="Invoices and receipts"
          leading={<IconTile icon="receipt" />}
          onPress={() => router.push("/payments")}
        />
        <ListRow
          title="Tickets"
          subtitle="Ready to show at the door"
          leading={<IconTile icon="ticket" />}
          onPress={() => router.push("/tickets")}
        />
      </CardList>

      <SectionHeading title="Settings" />
      <CardList>
        <ListRow
          title="Notification Settings"
          subtitle="Updates, reminders and alerts"
          leading={<IconTile icon="bell" />}
          onPress={() => router.push("/notification-settings")}
        />
        <DistanceUnitRow />
        <ListRow
          title={
            userQuery.data?.hasPassword ? "Change password" : "Set a password"
          }
          subtitle="Sign in without waiting for a code"
          leading={<IconTile icon="key" />}
          onPress={() => router.push("/password")}
        />
      </CardList>

      <Button
        label="Sign out"
        variant="secondary"
        icon="signOut"
        onPress={() => setIsSignOutSheetOpen(true)}
      />
      <Button
        label="Delete account"
        variant="plainDanger"
        isCompact
        onPress={() => router.push("/delete-account")}
      />
      <AppFooter />

      {isSignOutSheetOpen && (
        <ConfirmSheet
          title="Sign out of this phone?"
          message="Your entries and tickets stay in your account. Reminders stop on this phone, and any entry you haven’t finished is removed."
          confirmLabel="Sign out"
          onConfirm={signOut}
          onClose={() => setIsSignOutSheetOpen(false)}
        />
      )}
    </ScrollContent>
  );
}

function AppFooter(): ReactElement {
  return (
    <View>
      <PrivacyPolicyLink />
      <Text variant="caption" color="muted" isCentered>
        Sidestage {Constants.expoConfig?.version}
      </Text>
    </View>
  );
}
