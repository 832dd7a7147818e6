import type { ReactElement } from "react";
import ConfirmationCard from "@/components/orders/ConfirmationCard";
import OrderConfirmation from "@/components/orders/OrderConfirmation";
import ActionBar from "@/components/ui/ActionBar";
import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import CardList from "@/components/ui/CardList";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import ScrollContent from "@/components/ui/ScrollContent";
import SectionHeading from "@/components/ui/SectionHeading";
import { formatEntrants } from "@/lib/entries/labels";
import { useEntries } from "@/lib/entries/queries";
import { useOpenTab } from "@/lib/navigation";
import { formatOrdinal } from "@/lib/text";
import { listNextTasks } from "@/lib/wizard/next-tasks";
import type { Wizard } from "@/lib/wizard/wizard-state";

export default function ConfirmationStep({
  wizard,
  onClose,
}: {
  wizard: Wizard;
  onClose(): void;
}): ReactElement {
  const { competition, order, progress } = wizard;
  const openMyComps = useOpenTab("(my-comps)");
  const waitlistedEntries =
    useEntries().data?.filter(({ id }) =>
      progress.waitlistedEntryIds.includes(id),
    ) ?? [];
  const nextTasks = listNextTasks(order?.entries ?? []);

  function closeAndOpenMyComps(): void {
    onClose();
    openMyComps();
  }

  return (
    <>
      <ScrollContent>
        {order ? (
          <OrderConfirmation order={order} />
        ) : (
          <ConfirmationCard
            icon="hourglass"
            overline={competition.name}
            title="Nothing to pay yet"
            message="If a place frees up, we’ll email you an invitation. You’ll have up to 48 hours to accept it."
          />
        )}
        {waitlistedEntries.length > 0 && (
          <>
            <SectionHeading title="On the waitlist" />
            <CardList>
              {waitlistedEntries.map((entry) => (
                <ListRow
                  key={entry.id}
                  title={entry.section.name}
                  subtitle={formatEntrants(entry)}
                  trailing={
                    entry.waitlistPosition !== null && (
                      <Badge
                        label={`${formatOrdinal(entry.waitlistPosition)} in line`}
                        tone="warning"
                      />
                    )
                  }
                />
              ))}
            </CardList>
          </>
        )}
        {nextTasks.length > 0 && (
          <>
            <SectionHeading title="Next, in My Comps" />
            <CardList>
              {nextTasks.map(({ icon, title }) => (
                <ListRow
                  key={icon}
                  title={title}
                  leading={<IconTile icon={icon} tone="warning" />}
                />
              ))}
            </CardList>
          </>
        )}
      </ScrollContent>
      <ActionBar>
        <Button label="Go to My Comps" onPress={closeAndOpenMyComps} />
      </ActionBar>
    </>
  );
}
