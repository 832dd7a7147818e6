import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import BrowseButton from "@/components/browse/BrowseButton";
import CardSegment from "@/components/ui/CardSegment";
import EmptyState from "@/components/ui/EmptyState";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import SectionHeading from "@/components/ui/SectionHeading";
import { useOrders } from "@/lib/orders/queries";
import {
  buildPaymentRows,
  type PaymentListRow,
} from "@/lib/payments/payment-rows";
import { usePullToRefresh } from "@/lib/pull-to-refresh";
import { spacing } from "@/lib/theme";
import PaymentRow from "./PaymentRow";

export default function PaymentsScreen(): ReactElement {
  const query = useOrders();
  const pullToRefresh = usePullToRefresh(query.refetch);
  return (
    <Screen
      title="Payments"
      subtitle="Orders, invoices and receipts"
      query={query}
    >
      <QueryBoundary query={query}>
        {(orders) => (
          <FlashList
            {...pullToRefresh}
            data={buildPaymentRows(orders)}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.kind}
            renderItem={({ item }) => renderRow(item)}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            ListEmptyComponent={
              <View style={styles.emptyState}>
                <EmptyState
                  icon="receipt"
                  title="No payments yet"
                  message="When you enter a competition or buy tickets, the invoice and receipt are kept here."
                >
                  <BrowseButton />
                </EmptyState>
              </View>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function renderRow(row: PaymentListRow): ReactElement {
  if (row.kind === "heading") {
    return (
      <View style={styles.heading}>
        <SectionHeading title={row.title} />
      </View>
    );
  }
  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
      <PaymentRow order={row.order} />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  heading: { paddingVertical: spacing.md },
  emptyState: { paddingTop: spacing.lg },
});
