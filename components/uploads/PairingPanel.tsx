import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import Button from "@/components/ui/Button";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import Text from "@/components/ui/Text";
import { useIsOnline } from "@/lib/api/connectivity";
import { describeError } from "@/lib/api/error-messages";
import type { Schemas } from "@/lib/api/types";
import { useNow } from "@/lib/clock";
import { createThemedStyles, radii, spacing, useColors } from "@/lib/theme";
import { formatMinutesAndSeconds } from "@/lib/time";
import { useCreatePairingCode } from "@/lib/uploads/queries";

export default function PairingPanel({
  entryId,
}: {
  entryId: string;
}): ReactElement {
  const colors = useColors();
  const isOnline = useIsOnline();
  const {
    data: pairing,
    error,
    isPending,
    mutate: createCode,
  } = useCreatePairingCode(entryId);

  if (pairing) return <PairingCode pairing={pairing} onRenew={createCode} />;
  return (
    <ListRow
      title="Upload from computer"
      subtitle={
        error ? describeError(error) : "Get a code to type in its browser"
      }
      subtitleColor={error ? "danger" : "muted"}
      leading={<IconTile icon="computer" />}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : undefined
      }
      isDisabled={!isOnline || isPending}
      onPress={createCode}
    />
  );
}

function PairingCode({
  pairing,
  onRenew,
}: {
  pairing: Schemas["PairingCode"];
  onRenew(): void;
}): ReactElement {
  const styles = useStyles();
  const remainingSeconds =
    (Date.parse(pairing.expiresAt) - useNow(1000)) / 1000;
  const characters = [...pairing.code];

  if (remainingSeconds <= 0) {
    return (
      <View style={styles.panel}>
        <Text variant="caption" color="muted" isCentered>
          That code has expired.
        </Text>
        <Button
          label="Get a new code"
          icon="refresh"
          variant="secondary"
          isCompact
          onPress={onRenew}
        />
      </View>
    );
  }
  return (
    <View style={styles.panel}>
      <Text variant="caption" color="muted" isCentered>
        On your computer, open{" "}
        <Text variant="label" selectable>
          {pairing.pageUrl.replace(/^https:\/\//, "")}
        </Text>
      </Text>
      <View
        accessible
        role="img"
        aria-label={`Pairing code ${characters.join(" ")}`}
        style={styles.code}
      >
        {characters.map((character, index) => (
          <View key={index} style={styles.cell}>
            <Text variant="title" color="accent" maxFontSizeMultiplier={1.4}>
              {character}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted" isCentered isTabular>
        Code expires in {formatMinutesAndSeconds(remainingSeconds)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.header,
  },
  code: { flexDirection: "row", justifyContent: "center", gap: 6 },
  cell: {
    flex: 1,
    maxWidth: 44,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
