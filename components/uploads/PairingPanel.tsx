import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import Text from "@/components/ui/Text";
import { useIsOnline } from "@/lib/api/connectivity";
import { describeError } from "@/lib/api/error-messages";
import type { Schemas } from "@/lib/api/types";
import { useNow } from "@/lib/clock";
import {
  MAX_FIXED_TEXT_SCALE,
  createThemedStyles,
  radii,
  spacing,
  useColors,
} from "@/lib/theme";
import { formatMinutesAndSeconds } from "@/lib/time";
import { usePairingCode } from "@/lib/uploads/queries";

export default function PairingPanel({
  entryId,
}: {
  entryId: string;
}): ReactElement {
  const colors = useColors();
  const isOnline = useIsOnline();
  const { pairing, creation } = usePairingCode(entryId);
  const { error, isPending, mutate: createCode } = creation;
  const now = useNow(1000);
  const remainingSeconds = pairing
    ? (Date.parse(pairing.expiresAt) - now) / 1000
    : 0;
  const hint = pairing
    ? "That code has expired. Tap for a new one."
    : "Get a pairing code";

  if (pairing && remainingSeconds > 0)
    return (
      <PairingCode pairing={pairing} remainingSeconds={remainingSeconds} />
    );
  return (
    <ListRow
      title="Upload from computer"
      subtitle={error ? describeError(error) : hint}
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
  remainingSeconds,
}: {
  pairing: Schemas["PairingCode"];
  remainingSeconds: number;
}): ReactElement {
  const styles = useStyles();
  const characters = [...pairing.code];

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
            <Text
              variant="title"
              color="accent"
              maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            >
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
