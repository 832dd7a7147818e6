import { useEffect, useState, type ReactElement } from "react";
import Notice from "@/components/ui/Notice";
import { useIsOnline } from "@/lib/api/connectivity";
import { joinParts } from "@/lib/text";
import { formatUpdatedAt } from "@/lib/time";

/** A refetch that ends this soon shows no banner, which would only make the list jump. */
const DISPLAY_DELAY_MS = 1500;

interface StaleBannerProps {
  updatedAt: number;
  timeZone: string;
}

/** Mounted while the schedule is not live. */
export default function StaleBanner({
  updatedAt,
  timeZone,
}: StaleBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isOnline && !isDue) return null;
  const cause = isOnline ? "Reconnecting" : "You’re offline";
  return (
    <Notice
      isBanner
      tone="warning"
      icon="offline"
      message={joinParts(cause, formatUpdatedAt(updatedAt, timeZone))}
    />
  );
}
