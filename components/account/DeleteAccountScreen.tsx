import { useState, type ReactElement } from "react";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import CardList from "@/components/ui/CardList";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import Notice from "@/components/ui/Notice";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import SectionHeading from "@/components/ui/SectionHeading";
import { useDeleteAccount } from "@/lib/account/sign-out";
import { useIsOnline } from "@/lib/api/connectivity";
import { useUser } from "@/lib/session/hooks";

export default function DeleteAccountScreen(): ReactElement {
  const userQuery = useUser();
  const isOnline = useIsOnline();
  const deleteAccount = useDeleteAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const disabledReason = isOnline
    ? null
    : "You’re offline. Connect to delete your account.";

  return (
    <Screen title="Delete account" subtitle={userQuery.data?.email}>
      <QueryBoundary query={userQuery}>
        {(user) => (
          <>
            <ScrollContent>
              <Notice
                tone="warning"
                icon="warning"
                message="This happens straight away, and can’t be undone."
              />
              <SectionHeading title="What will happen" />
              <CardList>
                <ListRow
                  title="Upcoming entries are withdrawn"
                  subtitle="Each host decides on refunds, so ask them first. Download any tickets you still need."
                  leading={<IconTile icon="calendar" tone="danger" />}
                />
                <ListRow
                  title="Your details are removed"
                  subtitle="Performers, groups, favourites, messages, waivers and uploads all go."
                  leading={<IconTile icon="delete" tone="danger" />}
                />
                <ListRow
                  title="Past results lose their names"
                  subtitle="Schedules and placings show “Competitor” instead. Scores and feedback are removed."
                  leading={<IconTile icon="trophy" tone="danger" />}
                />
                <ListRow
                  title="Payment records are kept"
                  subtitle="Hosts need their invoices and receipts for tax."
                  leading={<IconTile icon="receipt" tone="neutral" />}
                />
              </CardList>
            </ScrollContent>
            <ActionBar>
              <Button
                label="Delete my account"
                variant="danger"
                disabledReason={disabledReason}
                onPress={() => setIsSheetOpen(true)}
              />
            </ActionBar>
            {isSheetOpen && (
              <ConfirmSheet
                title="Delete your account for good?"
                message={`This deletes the account for ${user.email} and signs you out on every device.`}
                confirmLabel="Delete for good"
                cancelLabel="Keep my account"
                isLoading={deleteAccount.isPending}
                disabledReason={disabledReason}
                error={deleteAccount.error}
                onConfirm={() => deleteAccount.mutate()}
                onClose={() => setIsSheetOpen(false)}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
