import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import IconTile from "@/components/ui/IconTile";
import Notice from "@/components/ui/Notice";
import ProgressBar from "@/components/ui/ProgressBar";
import Text from "@/components/ui/Text";
import { useIsOnline } from "@/lib/api/connectivity";
import { useRuntime } from "@/lib/runtime";
import { joinParts } from "@/lib/text";
import { spacing } from "@/lib/theme";
import {
  cancelUpload,
  describeUploadProgress,
  pickAndUpload,
  retryUpload,
  type Upload,
  type UploadTarget,
} from "@/lib/uploads/entry-upload";
import {
  canRetryUpload,
  describeUploadError,
  formatByteCount,
} from "@/lib/uploads/slots";

export default function UploadStatus({
  target,
  upload,
}: {
  target: UploadTarget;
  upload: Upload;
}): ReactElement {
  const runtime = useRuntime();
  const { file, fraction, error, storedFileId } = upload;

  return (
    <View style={styles.status}>
      <View style={styles.summary}>
        <IconTile
          icon={error ? "error" : "upload"}
          tone={error ? "danger" : "accent"}
        />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="caption" color="muted" isTabular>
            {joinParts(
              describeUploadProgress(upload),
              formatByteCount(file.byteCount),
            )}
          </Text>
        </View>
      </View>
      {error ? (
        <UploadFailure target={target} error={error} />
      ) : (
        <ProgressBar label={`Uploading ${file.name}`} fraction={fraction} />
      )}
      <Button
        label={error ? "Dismiss" : "Cancel upload"}
        variant="secondary"
        isCompact
        // A request to attach the stored file cannot be recalled.
        isDisabled={!error && storedFileId !== null}
        onPress={() => cancelUpload(runtime, target)}
      />
    </View>
  );
}

function UploadFailure({
  target,
  error,
}: {
  target: UploadTarget;
  error: Error;
}): ReactElement {
  const runtime = useRuntime();
  const disabledReason = useIsOnline()
    ? null
    : "You’re offline. Connect to upload.";
  return (
    <>
      <Notice tone="danger" message={describeUploadError(error)} />
      {canRetryUpload(error) ? (
        <Button
          label="Retry upload"
          icon="refresh"
          disabledReason={disabledReason}
          onPress={() => retryUpload(runtime, target)}
        />
      ) : (
        <Button
          label="Choose another file"
          icon="upload"
          disabledReason={disabledReason}
          onPress={() => pickAndUpload(runtime, target)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.md, padding: spacing.lg },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
