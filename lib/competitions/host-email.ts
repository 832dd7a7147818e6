import { Linking } from "react-native";
import { useShowToast } from "@/lib/toast";
import type { Competition } from "./queries";

/** Returns a function that opens the mail app on a new message to a competition's host. */
export function useComposeHostEmail(): (competition: Competition) => void {
  const showToast = useShowToast();
  return ({ hostEmail, name }) => {
    Linking.openURL(
      `mailto:${hostEmail}?subject=${encodeURIComponent(name)}`,
    ).catch(() =>
      showToast({
        message: `There’s no mail app to open. Write to ${hostEmail}.`,
      }),
    );
  };
}
