import { Fragment, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Divider from "@/components/ui/Divider";
import ErrorNotice from "@/components/ui/ErrorNotice";
import Icon from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import SearchField from "@/components/ui/SearchField";
import Text from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import { useEditEntry, type Entry } from "@/lib/entries/queries";
import {
  createSearchMatcher,
  formatCount,
  joinParts,
  normaliseSearchText,
} from "@/lib/text";
import { spacing } from "@/lib/theme";
import { formatDateTime, formatMinutesAndSeconds } from "@/lib/time";
import { useEarlierUploads } from "@/lib/uploads/queries";
import { FILE_SLOTS, type SlotPurpose } from "@/lib/uploads/slots";

const VISIBLE_FILE_COUNT = 6;

interface EarlierUploadsProps {
  entry: Entry;
  purpose: SlotPurpose;
}

/** Attaches a file that the server already has, without sending it again. */
export default function EarlierUploads({
  entry,
  purpose,
}: EarlierUploadsProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const attachedFileId = entry[FILE_SLOTS[purpose].idField];
  const files =
    useEarlierUploads(purpose).data?.filter(
      ({ id }) => id !== attachedFileId,
    ) ?? [];
  if (files.length === 0) return null;

  return (
    <>
      <Divider />
      <ListRow
        title="Use an earlier upload"
        subtitle={formatCount(files.length, "file")}
        leading={<IconTile icon="history" />}
        trailing={
          <Icon
            name={isExpanded ? "chevronUp" : "chevronDown"}
            color="muted"
            size={18}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <FileList entry={entry} purpose={purpose} files={files} />}
    </>
  );
}

function FileList({
  entry,
  purpose,
  files,
}: EarlierUploadsProps & { files: Schemas["StoredFile"][] }): ReactElement {
  const { idField, icon } = FILE_SLOTS[purpose];
  const [searchText, setSearchText] = useState("");
  const edit = useEditEntry(entry.id);
  const isMatch = createSearchMatcher(searchText);
  const matches = files.filter(({ name }) =>
    isMatch(normaliseSearchText(name)),
  );

  return (
    <>
      {files.length > VISIBLE_FILE_COUNT && (
        <View style={styles.inset}>
          <SearchField
            label="Search your uploads"
            value={searchText}
            onChangeText={setSearchText}
          />
          <Text variant="caption" color="muted">
            Showing {Math.min(matches.length, VISIBLE_FILE_COUNT)} of{" "}
            {files.length}
          </Text>
        </View>
      )}
      {edit.error && (
        <View style={styles.inset}>
          <ErrorNotice error={edit.error} />
        </View>
      )}
      {matches.slice(0, VISIBLE_FILE_COUNT).map((file) => (
        <Fragment key={file.id}>
          <Divider />
          <ListRow
            title={file.name}
            subtitle={joinParts(
              file.durationSeconds !== null &&
                formatMinutesAndSeconds(file.durationSeconds),
              formatDateTime(file.createdAt),
            )}
            leading={<IconTile icon={icon} tone="neutral" />}
            trailing={
              <Text variant="bodyStrong" color="accent">
                Use
              </Text>
            }
            isDisabled={edit.isPending}
            onPress={() => edit.mutate({ [idField]: file.id })}
          />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  inset: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
