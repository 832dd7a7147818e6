import type { ReactElement } from "react";
import CardList from "@/components/ui/CardList";
import IconButton from "@/components/ui/IconButton";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import { useShareDocument } from "@/lib/files/share-document";
import type { Order } from "@/lib/orders/queries";

export default function OrderDocuments({
  order,
}: {
  order: Order;
}): ReactElement | null {
  const { id, invoiceNumber, receiptNumber } = order;
  if (!invoiceNumber && !receiptNumber) return null;
  return (
    <CardList>
      {invoiceNumber && (
        <DocumentRow
          name="Invoice"
          number={invoiceNumber}
          path={`/orders/${id}/invoice.pdf`}
        />
      )}
      {receiptNumber && (
        <DocumentRow
          name="Receipt"
          number={receiptNumber}
          path={`/orders/${id}/receipt.pdf`}
        />
      )}
    </CardList>
  );
}

function DocumentRow({
  name,
  number,
  path,
}: Record<"name" | "number" | "path", string>): ReactElement {
  const { shareDocument, isSharing } = useShareDocument();
  return (
    <ListRow
      title={name}
      subtitle={`${number} · PDF`}
      leading={<IconTile icon="receipt" />}
      action={
        <IconButton
          icon="download"
          label={`Download ${name.toLowerCase()}`}
          isLoading={isSharing}
          onPress={() =>
            shareDocument({ path, fileName: `${name} ${number}.pdf` })
          }
        />
      }
    />
  );
}
