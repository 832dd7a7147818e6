import { router } from "expo-router";
import type { ReactElement } from "react";
import CardList from "@/components/ui/CardList";
import ListRow from "@/components/ui/ListRow";
import SectionHeading from "@/components/ui/SectionHeading";
import Text from "@/components/ui/Text";
import { formatMoney } from "@/lib/money";
import { formatOrderItems } from "@/lib/orders/labels";
import { listBalanceRows } from "@/lib/orders/price-rows";
import type { Order } from "@/lib/orders/queries";
import { joinParts } from "@/lib/text";
import AmountRow from "./AmountRow";
import PriceCard from "./PriceCard";

export default function OrderLines({ order }: { order: Order }): ReactElement {
  const { currency } = order;
  const chargeLines = order.lines.filter(({ kind }) => kind !== "discount");
  return (
    <>
      {chargeLines.length > 0 && (
        <>
          <SectionHeading title={formatOrderItems(order)} />
          <CardList>
            {chargeLines.map(
              (
                {
                  description,
                  detail,
                  qty,
                  unitPriceMinor,
                  amountMinor,
                  entryId,
                },
                index,
              ) => (
                <ListRow
                  key={index}
                  title={description}
                  subtitle={joinParts(
                    detail,
                    qty > 1 &&
                      `${qty} × ${formatMoney(unitPriceMinor, currency)}`,
                  )}
                  trailing={
                    <Text variant="bodyStrong" isTabular>
                      {formatMoney(amountMinor, currency)}
                    </Text>
                  }
                  onPress={
                    entryId && order.state !== "failed"
                      ? () => router.push(`/entries/${entryId}`)
                      : undefined
                  }
                />
              ),
            )}
          </CardList>
        </>
      )}
      <PriceCard
        price={order}
        lines={order.lines.filter(({ kind }) => kind === "discount")}
      >
        {listBalanceRows(order).map((row) => (
          <AmountRow key={row.label} {...row} currency={currency} />
        ))}
      </PriceCard>
    </>
  );
}
