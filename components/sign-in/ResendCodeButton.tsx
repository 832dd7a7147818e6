import { useEffect, useState, type ReactElement } from "react";
import Button from "@/components/ui/Button";
import ErrorNotice from "@/components/ui/ErrorNotice";
import { useSendEmailCode } from "@/lib/sign-in/queries";
import { useShowToast } from "@/lib/toast";

/** A new code replaces the last one, which may still be in transit. */
const COOLDOWN_SECONDS = 20;

export default function ResendCodeButton({
  email,
  onSent,
}: {
  email: string;
  onSent(): void;
}): ReactElement {
  const showToast = useShowToast();
  const sendCode = useSendEmailCode();
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_SECONDS);

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timer = setTimeout(
      () => setRemainingSeconds(remainingSeconds - 1),
      1000,
    );
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  function handleSent(): void {
    setRemainingSeconds(COOLDOWN_SECONDS);
    showToast({ message: "We’ve sent a new code" });
    onSent();
  }

  return (
    <>
      <ErrorNotice error={sendCode.error} />
      <Button
        label={
          remainingSeconds > 0
            ? `Send a new code in ${remainingSeconds}s`
            : "Send a new code"
        }
        variant="secondary"
        isDisabled={remainingSeconds > 0}
        isLoading={sendCode.isPending}
        onPress={() => sendCode.mutate(email, { onSuccess: handleSent })}
      />
    </>
  );
}
