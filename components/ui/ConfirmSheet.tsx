import type { ReactElement, ReactNode } from "react";
import ActionBar from "./ActionBar";
import Button from "./Button";
import ErrorNotice from "./ErrorNotice";
import ScrollContent from "./ScrollContent";
import Sheet from "./Sheet";
import Text from "./Text";

interface ConfirmSheetProps {
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  disabledReason?: string | null;
  error?: Error | null;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isLoading,
  disabledReason,
  error = null,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        <Text>{message}</Text>
        {children}
        <ErrorNotice error={error} />
      </ScrollContent>
      <ActionBar>
        <Button
          label={confirmLabel}
          variant="danger"
          isLoading={isLoading}
          disabledReason={disabledReason}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </ActionBar>
    </Sheet>
  );
}
