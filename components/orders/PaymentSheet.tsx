export default function PaymentSheet(_props: {
  orderId: string;
  onClose(): void;
  onPaid?(): void;
}): null {
  return null;
}
