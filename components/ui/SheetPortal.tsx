import { useIsFocused } from "expo-router";
import {
  createContext,
  use,
  useEffect,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard } from "react-native";
import { Portal } from "react-native-portalize";

const IsInsidePortalContext = createContext(false);

/**
 * Renders `children` above the tabs while the calling screen is focused. Portalize delivers new
 * props a render late, which scrambles typing, so the state of any text input must live inside.
 */
export default function SheetPortal({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return use(IsInsidePortalContext) ? (
    children
  ) : (
    <FocusedPortal>{children}</FocusedPortal>
  );
}

function FocusedPortal({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  // The field that had the keyboard is now behind the sheet. This runs before the sheet's own fields mount.
  useEffect(() => Keyboard.dismiss(), []);
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <IsInsidePortalContext value>{children}</IsInsidePortalContext>
    </Portal>
  );
}
