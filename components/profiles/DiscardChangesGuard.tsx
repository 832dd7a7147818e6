import { useNavigation } from "expo-router";
import {
  usePreventRemove,
  type NavigationAction,
} from "expo-router/react-navigation";
import { useState, type ReactElement } from "react";
import DiscardChangesSheet from "./DiscardChangesSheet";

/** Asks before Back, a swipe or a tab press removes the screen. */
export default function DiscardChangesGuard({
  isEnabled,
  onDiscard,
}: {
  isEnabled: boolean;
  onDiscard?(): void;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardChangesSheet
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
