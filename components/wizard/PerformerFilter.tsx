import type { ReactElement } from "react";
import Chip from "@/components/ui/Chip";
import ChipRow from "@/components/ui/ChipRow";
import type { Profile } from "@/lib/profiles/queries";

interface PerformerFilterProps {
  performers: Profile[];
  /** Null shows every section. */
  selectedId: string | null;
  onChange(performerId: string | null): void;
}

export default function PerformerFilter({
  performers,
  selectedId,
  onChange,
}: PerformerFilterProps): ReactElement | null {
  if (performers.length === 0) return null;
  return (
    <ChipRow>
      {performers.map(({ id, name }) => (
        <Chip
          key={id}
          icon="person"
          label={`For ${name}`}
          isSelected={id === selectedId}
          onPress={() => onChange(id === selectedId ? null : id)}
        />
      ))}
    </ChipRow>
  );
}
