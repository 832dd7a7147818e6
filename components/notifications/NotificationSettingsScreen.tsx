import { router } from "expo-router";
import type { ReactElement } from "react";
import Card from "@/components/ui/Card";
import CardList from "@/components/ui/CardList";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import SectionHeading from "@/components/ui/SectionHeading";
import Text from "@/components/ui/Text";
import { useAlertStatus } from "@/lib/alerts/queries";
import { usePreferences } from "@/lib/notifications/preferences";
import PermissionPrompt from "./PermissionPrompt";
import PreferenceRow from "./PreferenceRow";
import ReminderCard from "./ReminderCard";

export default function NotificationSettingsScreen(): ReactElement {
  const query = usePreferences();
  const alertStatus = useAlertStatus();
  return (
    <Screen title="Notification Settings" query={query}>
      <QueryBoundary query={query}>
        {(preferences) => (
          <ScrollContent>
            <PermissionPrompt />
            <SectionHeading title="On-stage reminders" />
            <ReminderCard />
            <SectionHeading title="New competitions" />
            <Card>
              <ListRow
                leading={
                  <IconTile
                    icon={alertStatus.isEnabled ? "bellActive" : "bellOff"}
                    tone={alertStatus.isEnabled ? "success" : "neutral"}
                  />
                }
                title="Alert Setup"
                subtitle={alertStatus.label}
                onPress={() => router.push("/alert-setup")}
              />
            </Card>
            <SectionHeading title="How we tell you" />
            <CardList>
              {preferences.map((preference) => (
                <PreferenceRow key={preference.type} preference={preference} />
              ))}
            </CardList>
            <Text variant="caption" color="muted" isCentered>
              Waitlist invitations, invoices and payment updates always reach
              your inbox and email.
            </Text>
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
