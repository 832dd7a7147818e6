import type { ReactElement } from "react";
import IconTile from "@/components/ui/IconTile";
import type { Entry } from "@/lib/entries/queries";
import { getInitials } from "@/lib/text";

export default function EntrantTile({ entry }: { entry: Entry }): ReactElement {
  const [performer] = entry.performers;
  const tone = entry.status === "withdrawn" ? "neutral" : "accent";
  if (performer && entry.performers.length === 1)
    return <IconTile initials={getInitials(performer.name)} tone={tone} />;
  return <IconTile icon="group" tone={tone} />;
}
