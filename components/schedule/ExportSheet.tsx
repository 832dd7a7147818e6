import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import CardList from "@/components/ui/CardList";
import type { IconName } from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import Notice from "@/components/ui/Notice";
import ScrollContent from "@/components/ui/ScrollContent";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useIsOnline } from "@/lib/api/connectivity";
import type { Schemas } from "@/lib/api/types";
import { useEntries } from "@/lib/entries/queries";
import { isEntered } from "@/lib/entries/readiness";
import { useShareDocument } from "@/lib/files/share-document";
import { useColors } from "@/lib/theme";

interface ExportSheetProps {
  competition: Schemas["Competition"];
  onClose(): void;
}

export default function ExportSheet({
  competition: { id, name },
  onClose,
}: ExportSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const hasEntries = useEntries().data?.some(
    (entry) => entry.competitionId === id && isEntered(entry),
  );

  return (
    <Sheet title="Download the schedule" onClose={onClose}>
      <ScrollContent>
        {!isOnline && (
          <Notice
            tone="warning"
            icon="offline"
            message="You’re offline. Connect to download."
          />
        )}
        <CardList>
          <ExportRow
            icon="pdf"
            title="Full schedule"
            subtitle="PDF of every day and stage"
            path={`/competitions/${id}/schedule.pdf`}
            fileName={`${name} schedule.pdf`}
          />
          {hasEntries && (
            <ExportRow
              icon="person"
              title="My schedule"
              subtitle="PDF of your own times"
              path={`/competitions/${id}/my-schedule.pdf`}
              fileName={`My schedule for ${name}.pdf`}
            />
          )}
          {hasEntries && (
            <ExportRow
              icon="calendar"
              title="Add to calendar"
              subtitle="Calendar file of your times"
              path={`/competitions/${id}/my-schedule.ics`}
              fileName={`${name}.ics`}
            />
          )}
        </CardList>
        <Text variant="caption" color="muted">
          A download doesn’t update. Check here on the day for changes.
        </Text>
      </ScrollContent>
    </Sheet>
  );
}

interface ExportRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  path: string;
  fileName: string;
}

function ExportRow({
  icon,
  title,
  subtitle,
  path,
  fileName,
}: ExportRowProps): ReactElement {
  const colors = useColors();
  const isOnline = useIsOnline();
  const { shareDocument, isSharing } = useShareDocument();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} />}
      trailing={
        isSharing ? (
          <ActivityIndicator aria-label="Downloading" color={colors.accent} />
        ) : undefined
      }
      isDisabled={!isOnline || isSharing}
      onPress={() => shareDocument({ path, fileName })}
    />
  );
}
