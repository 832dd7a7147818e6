import { useState, type ReactElement } from "react";
import EntryTaskSheet from "@/components/entry/EntryTaskSheet";
import PaymentSheet from "@/components/orders/PaymentSheet";
import { findMissingMusicItems } from "@/lib/attention/missing-music";
import { useAttentionItems, type AttentionItem } from "@/lib/attention/queries";
import { useEntries } from "@/lib/entries/queries";
import { useRuntime } from "@/lib/runtime";
import { getUpload } from "@/lib/uploads/entry-upload";

export type SheetItem = Exclude<AttentionItem, { kind: "invite" }>;

/** Clears one attention item in place. From a music item, it leads on to the next one. */
export default function AttentionSheet({
  initialItem,
  onClose,
}: {
  initialItem: SheetItem;
  onClose(): void;
}): ReactElement {
  const runtime = useRuntime();
  const items = useAttentionItems().data ?? [];
  const entries = useEntries().data ?? [];
  const [item, setItem] = useState(initialItem);
  if (item.kind === "payment")
    return <PaymentSheet orderId={item.orderId} onClose={onClose} />;

  const otherMusicItems = findMissingMusicItems(items, entries).filter(
    ({ id, entryId }) =>
      id !== item.id && !getUpload(runtime, { entryId, purpose: "music" }),
  );
  const [nextItem] = otherMusicItems;
  return (
    <EntryTaskSheet
      key={item.id}
      entryId={item.entryId}
      task={item.kind}
      remainingTracks={
        nextItem && {
          count: otherMusicItems.length,
          onNext: () => setItem(nextItem),
        }
      }
      onClose={onClose}
    />
  );
}
