import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import CardList from "@/components/ui/CardList";
import IconButton from "@/components/ui/IconButton";
import Text from "@/components/ui/Text";
import { formatMoney } from "@/lib/money";
import type { Order } from "@/lib/orders/queries";
import { spacing } from "@/lib/theme";
import { useShowToast } from "@/lib/toast";

export default function BankDetailsCard({
  order,
}: {
  order: Order;
}): ReactElement {
  const { bankDetails, bankReference, outstandingMinor, currency } = order;
  return (
    <CardList>
      {bankDetails?.map(({ label, value }) => (
        <CopyableRow key={label} label={label} value={value} />
      ))}
      {bankReference && <CopyableRow label="Reference" value={bankReference} />}
      <CopyableRow
        label="Amount"
        value={`${formatMoney(outstandingMinor, currency)} ${currency}`}
        copiedText={(outstandingMinor / 100).toFixed(2)}
      />
    </CardList>
  );
}

function CopyableRow({
  label,
  value,
  copiedText = value,
}: {
  label: string;
  value: string;
  copiedText?: string;
}): ReactElement {
  const showToast = useShowToast();

  async function copyValue(): Promise<void> {
    await setStringAsync(copiedText);
    showToast({ message: `${label} copied` });
  }

  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="subheading" isTabular>
          {value}
        </Text>
      </View>
      <IconButton
        icon="copy"
        label={`Copy ${label}`}
        isPlain
        onPress={copyValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
