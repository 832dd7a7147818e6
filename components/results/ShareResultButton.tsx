import type { ReactElement } from "react";
import { Share } from "react-native";
import IconButton from "@/components/ui/IconButton";
import { formatShareMessage, formatStanding } from "@/lib/results/labels";
import type { EntryResult } from "@/lib/results/queries";
import { useShowToast } from "@/lib/toast";

/** Shown once there is a placing or an award to tell people about. */
export default function ShareResultButton({
  entryResult,
}: {
  entryResult: EntryResult;
}): ReactElement | null {
  const showToast = useShowToast();
  const { result } = entryResult;
  if (!result || !formatStanding(result)) return null;

  return (
    <IconButton
      icon="share"
      label="Share result"
      onPress={() =>
        Share.share({ message: formatShareMessage(entryResult, result) }).catch(
          () =>
            showToast({ message: "Sharing didn’t open. Please try again." }),
        )
      }
    />
  );
}
