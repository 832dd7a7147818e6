import type { ReactElement } from "react";
import ConfirmSheet from "@/components/ui/ConfirmSheet";

interface DiscardChangesSheetProps {
  onConfirm(): void;
  onClose(): void;
}

export default function DiscardChangesSheet(
  props: DiscardChangesSheetProps,
): ReactElement {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="Your changes haven’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
