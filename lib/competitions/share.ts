import { Platform, Share } from "react-native";
import { formatFullDateRange } from "./labels";
import type { CompetitionSummary } from "./queries";

export async function shareCompetition({
  name,
  startDate,
  endDate,
  venueName,
  shareUrl,
}: CompetitionSummary): Promise<void> {
  const summary = `${name}, ${formatFullDateRange(startDate, endDate)} at ${venueName}`;
  // Android ignores `url`, and iOS builds the link preview from it.
  await Share.share(
    Platform.OS === "android"
      ? { title: name, message: `${summary}\n${shareUrl}` }
      : { message: summary, url: shareUrl },
    { subject: name },
  );
}
