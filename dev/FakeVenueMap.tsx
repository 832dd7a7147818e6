import type { ReactNode } from "react";
import type { VenueMapProps } from "@/lib/competitions/venue-map";

/** Jest and the browser have no native map, like an Android build without a Maps key. */
export default function FakeVenueMap({ fallback }: VenueMapProps): ReactNode {
  return fallback;
}
