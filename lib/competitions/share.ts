import { Platform, Share } from "react-native";
import { formatFullDateRange } from "./labels";
import type { Competition } from "./queries";

export async function shareCompetition({
  name,
  startDate,
  endDate,
  venueName,
  shareUrl,
}: Competition): Promise<void> {
  const summary = `${name}, ${formatFullDateRange(startDate, endDate)} at ${venueName}`;
  // Android ignores `url`, and iOS builds the link preview from it.
  await Share.share(
    Platform.OS === "android"
      ? { title: name, message: `${summary}\n${shareUrl}` }
      : { message: summary, url: shareUrl },
    { subject: name },
  );
}
