export { default } from "@/components/orders/PaymentReturnScreen";
