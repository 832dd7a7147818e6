import type { ReactElement } from "react";
import ListSkeleton from "@/components/ui/ListSkeleton";
import Skeleton from "@/components/ui/Skeleton";
import { radii } from "@/lib/theme";

export default function ScheduleSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="100%" height={46} radius={radii.control} />
      <Skeleton width="75%" height={36} radius={radii.pill} />
      <ListSkeleton rowCount={6} />
    </>
  );
}
