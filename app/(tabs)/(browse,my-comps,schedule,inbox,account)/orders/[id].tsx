export { default } from "@/components/orders/OrderScreen";
