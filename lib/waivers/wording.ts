import type { Schemas } from "@/lib/api/types";
import type { Tone } from "@/lib/theme";
import { formatDate, getDateInZone } from "@/lib/time";

export type Waiver = Schemas["EntryWaiver"];

export function describeWaiver(
  waiver: Waiver,
  timeZone: string,
): { message: string; tone: Tone } {
  if (waiver.signedAt) {
    const date = formatDate(getDateInZone(waiver.signedAt, timeZone));
    return {
      message: `Signed by ${waiver.signedName}, ${date}`,
      tone: "success",
    };
  }
  if (waiver.hasMailFailed) {
    return {
      message: `Not sent to ${waiver.signerEmail}. Check the address.`,
      tone: "danger",
    };
  }
  if (waiver.state === "sent") {
    return {
      message: `Sent to ${waiver.signerEmail}, not signed yet`,
      tone: "warning",
    };
  }
  return { message: "Needs a signature", tone: "warning" };
}
