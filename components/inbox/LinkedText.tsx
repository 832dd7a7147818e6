import type { ReactElement } from "react";
import { Linking, StyleSheet } from "react-native";
import Text from "@/components/ui/Text";
import { splitAtLinks } from "@/lib/inbox/links";

/** Plain text in which web addresses can be tapped. */
export default function LinkedText({ text }: { text: string }): ReactElement {
  return (
    <Text selectable>
      {splitAtLinks(text).map((part, index) =>
        part.isLink ? (
          <Text
            key={index}
            role="link"
            color="accent"
            style={styles.link}
            onPress={() => void Linking.openURL(part.text)}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
});
