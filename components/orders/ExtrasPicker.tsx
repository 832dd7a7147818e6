import type { ReactElement } from "react";
import CardList from "@/components/ui/CardList";
import ListRow from "@/components/ui/ListRow";
import Stepper from "@/components/ui/Stepper";
import { formatPrice } from "@/lib/competitions/labels";
import type { Competition } from "@/lib/competitions/queries";
import type { ExtraSelection } from "@/lib/orders/queries";
import { getOptionalExtras } from "@/lib/wizard/draft";

const MAX_QUANTITY = 999;

interface ExtrasPickerProps {
  competition: Competition;
  selections: ExtraSelection[];
  onChange(selections: ExtraSelection[]): void;
}

export default function ExtrasPicker({
  competition,
  selections,
  onChange,
}: ExtrasPickerProps): ReactElement {
  function changeQuantity(extraId: string, qty: number): void {
    const otherSelections = selections.filter(
      (selection) => selection.extraId !== extraId,
    );
    onChange(
      qty > 0 ? [...otherSelections, { extraId, qty }] : otherSelections,
    );
  }

  return (
    <CardList>
      {getOptionalExtras(competition).map(({ id, name, priceMinor }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={formatPrice(priceMinor, competition.currency)}
          action={
            <Stepper
              subject={name}
              value={selections.find(({ extraId }) => extraId === id)?.qty ?? 0}
              max={MAX_QUANTITY}
              onChange={(qty) => changeQuantity(id, qty)}
            />
          }
        />
      ))}
    </CardList>
  );
}
