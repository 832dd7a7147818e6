import type { ReactElement } from "react";
import CardList from "@/components/ui/CardList";
import ChoiceRow from "@/components/ui/ChoiceRow";
import type { IconName } from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import { PAYMENT_METHOD_NAMES } from "@/lib/orders/labels";
import type { PaymentMethod } from "@/lib/orders/payment";

const DETAILS_BY_METHOD: Record<
  PaymentMethod,
  { icon: IconName; description: string }
> = {
  card: { icon: "card", description: "Credit or debit" },
  instalment: { icon: "calendar", description: "Buy now, pay later" },
  invoice: { icon: "bank", description: "Pay against an invoice" },
};

interface PaymentMethodListProps {
  methods: PaymentMethod[];
  selectedMethod: PaymentMethod;
  isDisabled: boolean;
  onChange(method: PaymentMethod): void;
}

export default function PaymentMethodList({
  methods,
  selectedMethod,
  isDisabled,
  onChange,
}: PaymentMethodListProps): ReactElement {
  return (
    <CardList>
      {methods.map((method) => (
        <ChoiceRow
          key={method}
          role="radio"
          title={PAYMENT_METHOD_NAMES[method]}
          subtitle={DETAILS_BY_METHOD[method].description}
          leading={<IconTile icon={DETAILS_BY_METHOD[method].icon} />}
          isSelected={method === selectedMethod}
          isDisabled={isDisabled}
          onPress={() => onChange(method)}
        />
      ))}
    </CardList>
  );
}
