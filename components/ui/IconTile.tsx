import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { tones, useColors, type Tone } from "@/lib/theme";
import Icon, { type IconName } from "./Icon";
import Text from "./Text";

type IconTileProps = { tone?: Tone; size?: number } & (
  { icon: IconName } | { initials: string }
);

export default function IconTile({
  tone = "accent",
  size = 36,
  ...content
}: IconTileProps): ReactElement {
  const colors = useColors();
  const { color, tint } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor: colors[tint],
        },
      ]}
    >
      {"icon" in content ? (
        <Icon
          name={content.icon}
          color={color}
          size={Math.round(size * 0.55)}
        />
      ) : (
        <Text
          variant={size > 44 ? "heading" : "label"}
          color={color}
          allowFontScaling={false}
        >
          {content.initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
