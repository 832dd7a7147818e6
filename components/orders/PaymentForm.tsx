import { useRef, useState, type ReactElement } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Notice from "@/components/ui/Notice";
import ScrollContent from "@/components/ui/ScrollContent";
import TextField from "@/components/ui/TextField";
import { useIsOnline } from "@/lib/api/connectivity";
import { useNow } from "@/lib/clock";
import { MAX_NAME_LENGTH } from "@/lib/limits";
import { formatMoney } from "@/lib/money";
import {
  EMPTY_CARD_FORM,
  getCardErrors,
  toCardDetails,
} from "@/lib/orders/card-form";
import {
  getPaymentNotice,
  OFFLINE_PAYMENT_MESSAGE,
  usePaymentMethods,
  usePayOrder,
  type PaymentMethod,
} from "@/lib/orders/payment";
import type { Order } from "@/lib/orders/queries";
import { useUser } from "@/lib/session/hooks";
import AmountRow from "./AmountRow";
import CardFields from "./CardFields";
import HoldCountdown from "./HoldCountdown";
import NoPaymentMethods from "./NoPaymentMethods";
import PaymentMethodList from "./PaymentMethodList";

const MAX_ADDRESS_LENGTH = 500;

interface PaymentFormProps {
  order: Order;
  onDeclined?(): void;
}

/** Renders its own ScrollContent and ActionBar. The result of a payment arrives as a changed `order`. */
export default function PaymentForm({
  order,
  onDeclined,
}: PaymentFormProps): ReactElement {
  const isOnline = useIsOnline();
  const now = useNow();
  const hasNoName = useUser().data?.displayName === "";
  const methods = usePaymentMethods(order);
  const payment = usePayOrder(order, onDeclined);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [chosenMethod, setChosenMethod] = useState<PaymentMethod | null>(
    order.redirectUrl ? "instalment" : null,
  );
  const [cardValues, setCardValues] = useState(EMPTY_CARD_FORM);
  const [billingAddress, setBillingAddress] = useState("");
  const [payerName, setPayerName] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);

  const method =
    methods.find((offered) => offered === chosenMethod) ?? methods[0];
  if (!method) return <NoPaymentMethods competitionId={order.competitionId} />;

  const cardErrors = method === "card" ? getCardErrors(cardValues, now) : {};
  const isAddressMissing =
    order.requiresBillingAddress && billingAddress.trim() === "";

  const isNameRequested =
    hasNoName && method === "invoice" && !order.requiresBillingAddress;

  function submitPayment(method: PaymentMethod): void {
    setIsSubmitted(true);
    if (isAddressMissing || Object.values(cardErrors).some(Boolean)) {
      return scrollRef.current?.scrollToEnd();
    }
    payment.mutate({
      method,
      card: method === "card" ? toCardDetails(cardValues) : undefined,
      billingAddress: billingAddress.trim() || undefined,
      payerName: (isNameRequested && payerName.trim()) || undefined,
    });
  }

  const notice = payment.isPending
    ? null
    : getPaymentNotice(order, payment.error);
  const submitLabel = {
    card: `Pay ${formatMoney(order.outstandingMinor, order.currency)}`,
    instalment: "Continue to instalments",
    invoice: "Get an invoice",
  }[method];

  return (
    <>
      <ScrollContent ref={scrollRef}>
        {order.holdExpiresAt && (
          <HoldCountdown expiresAt={order.holdExpiresAt} />
        )}
        <PaymentMethodList
          methods={methods}
          selectedMethod={method}
          isDisabled={payment.isPending}
          onChange={setChosenMethod}
        />
        {method === "card" && (
          <CardFields
            values={cardValues}
            errors={isSubmitted ? cardErrors : {}}
            onChange={(changes) =>
              setCardValues((values) => ({ ...values, ...changes }))
            }
          />
        )}
        {isNameRequested && (
          <Card isPadded>
            <TextField
              label="Your name (optional)"
              hint="Printed on the invoice, and saved to your account."
              value={payerName}
              onChangeText={setPayerName}
              maxLength={MAX_NAME_LENGTH}
              autoComplete="name"
              autoCapitalize="words"
              enterKeyHint="done"
            />
          </Card>
        )}
        {order.requiresBillingAddress && (
          <Card isPadded>
            <TextField
              label="Name and billing address"
              hint="A VAT invoice for this amount has to show your name and address."
              error={
                isSubmitted && isAddressMissing
                  ? "Enter your name and address for the VAT invoice."
                  : null
              }
              value={billingAddress}
              onChangeText={setBillingAddress}
              maxLength={MAX_ADDRESS_LENGTH}
              autoComplete="street-address"
              multiline
            />
          </Card>
        )}
      </ScrollContent>
      <ActionBar>
        {notice && <Notice {...notice} />}
        <AmountRow
          label={`To pay (${order.currency})`}
          amountMinor={order.outstandingMinor}
          currency={order.currency}
          variant="bodyStrong"
        />
        <Button
          label={submitLabel}
          icon={method === "card" ? "lock" : undefined}
          isLoading={payment.isPending}
          disabledReason={isOnline ? null : OFFLINE_PAYMENT_MESSAGE}
          onPress={() => submitPayment(method)}
        />
      </ActionBar>
    </>
  );
}
