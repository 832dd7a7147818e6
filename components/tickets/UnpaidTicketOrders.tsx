import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import PaymentRow from "@/components/payments/PaymentRow";
import CardList from "@/components/ui/CardList";
import SectionHeading from "@/components/ui/SectionHeading";
import type { Schemas } from "@/lib/api/types";
import { spacing } from "@/lib/theme";

export default function UnpaidTicketOrders({
  orders,
}: {
  orders: Schemas["OrderSummary"][];
}): ReactElement {
  return (
    <View style={styles.group}>
      <SectionHeading title="Waiting for payment" />
      <CardList>
        {orders.map((order) => (
          <PaymentRow key={order.id} order={order} />
        ))}
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
