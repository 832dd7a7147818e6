import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import Icon, { type IconName } from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { useAttentionCount } from "@/lib/attention/queries";
import { useUnreadCount } from "@/lib/inbox/queries";
import { createThemedStyles, radii, spacing } from "@/lib/theme";

const MAX_BADGE_COUNT = 99;
/** iOS has no trait for `tablist`, and Android no role named `tabbar`. */
const BAR_ROLE = Platform.OS === "ios" ? "tabbar" : "tablist";

export const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: "(browse)", label: "Browse", icon: "search" },
  { routeName: "(my-comps)", label: "My Comps", icon: "trophy" },
  { routeName: "(schedule)", label: "Schedule", icon: "clock" },
  { routeName: "(inbox)", label: "Inbox", icon: "inbox" },
  { routeName: "(account)", label: "Account", icon: "person" },
];

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const badges: Record<string, { count: number; description: string }> = {
    "(my-comps)": { count: useAttentionCount(), description: "to do" },
    "(inbox)": { count: useUnreadCount(), description: "unread" },
  };

  function selectTab(routeName: string, isSelected: boolean): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // The selected tab's stack returns to its first screen on this event.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    if (!isSelected) navigation.navigate(routeName);
  }

  return (
    <View
      accessibilityRole={BAR_ROLE}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "accent" : "muted";
        const { count = 0, description } = badges[routeName] ?? {};
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? `${label}, ${count} ${description}` : label}
            // The labels keep their size, so iOS enlarges one on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(routeName, isSelected)}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon name={icon} color={color} size={24} />
              {count > 0 && (
                <View style={styles.badge}>
                  <Text
                    variant="tabLabel"
                    color="white"
                    allowFontScaling={false}
                  >
                    {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
                  </Text>
                </View>
              )}
            </View>
            <Text
              variant="tabLabel"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: spacing.sm },
  icon: {
    width: 52,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  selectedIcon: { backgroundColor: colors.accentTint },
  badge: {
    position: "absolute",
    top: -4,
    left: 30,
    minWidth: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBadge,
  },
}));
