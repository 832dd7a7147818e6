import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import HighlightCard from "@/components/ui/HighlightCard";
import Icon from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import type { User } from "@/lib/account/queries";
import { getInitials } from "@/lib/text";
import { MAX_FIXED_TEXT_SCALE, spacing } from "@/lib/theme";
import DisplayNameForm from "./DisplayNameForm";

const TILE_SIZE = 52;

export default function UserCard({ user }: { user: User }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Touchable
        accessibilityHint="Changes your name"
        onPress={() => setIsSheetOpen(true)}
      >
        <HighlightCard style={styles.card}>
          {user.displayName ? (
            <IconTile
              initials={getInitials(user.displayName)}
              size={TILE_SIZE}
            />
          ) : (
            <IconTile icon="person" size={TILE_SIZE} />
          )}
          <View style={styles.text}>
            <Text
              variant="title"
              color="onHighlight"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            >
              {user.displayName || "Add your name"}
            </Text>
            <Text
              variant="caption"
              color="onHighlightMuted"
              maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            >
              {user.email}
            </Text>
          </View>
          <Icon name="edit" color="onHighlight" />
        </HighlightCard>
      </Touchable>
      {isSheetOpen && (
        <Sheet title="Your name" onClose={closeSheet}>
          <DisplayNameForm
            initialName={user.displayName}
            onSaved={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
