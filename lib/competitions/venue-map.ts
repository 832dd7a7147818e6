import type { ReactNode } from "react";
import type { Coordinates } from "@/lib/location/distance";

/** The map fills its parent, and is for display only. */
export interface VenueMapProps {
  coordinates: Coordinates;
  /** Rendered in place of the map on a build that cannot show one. */
  fallback: ReactNode;
}
