import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import HighlightCard from "@/components/ui/HighlightCard";
import IconButton from "@/components/ui/IconButton";
import Logo from "@/components/ui/Logo";
import Text from "@/components/ui/Text";
import { navigateBack } from "@/lib/navigation";
import { MAX_FIXED_TEXT_SCALE, spacing } from "@/lib/theme";

export default function SignInHeader(): ReactElement {
  return (
    <HighlightCard style={styles.card}>
      <Logo size={56} />
      <View style={styles.titles}>
        <Text
          variant="headline"
          color="onHighlight"
          maxFontSizeMultiplier={1.1}
        >
          Sidestage
        </Text>
        <Text
          variant="caption"
          color="onHighlightMuted"
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          From entry to results
        </Text>
      </View>
      <View style={styles.close}>
        <IconButton
          icon="close"
          label="Close"
          color="onHighlight"
          isPlain
          onPress={navigateBack}
        />
      </View>
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
  titles: { flex: 1 },
  close: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
