import type { ReactElement } from "react";
import EmptyState from "@/components/ui/EmptyState";

export default function UnreleasedResults({
  subject,
}: {
  subject: string;
}): ReactElement {
  return (
    <EmptyState
      icon="hourglass"
      title="Results not yet released"
      message={`${subject} will appear here the moment the host releases them. There’s no need to refresh.`}
    />
  );
}
