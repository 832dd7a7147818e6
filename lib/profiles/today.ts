import { useState } from "react";
import { getDateInZone } from "@/lib/time";

/** The device's `YYYY-MM-DD` date when the component mounted. */
export function useToday(): string {
  const [today] = useState(() => getDateInZone(Date.now()));
  return today;
}
