import { useNavigation } from "expo-router";
import {
  usePreventRemove,
  type NavigationAction,
} from "expo-router/react-navigation";
import { useState, type ReactElement } from "react";
import ConfirmSheet from "@/components/ui/ConfirmSheet";

/** Asks before Back, a swipe or a tab press removes the screen. */
export default function DiscardChangesGuard({
  isEnabled,
}: {
  isEnabled: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you’ve typed hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
