export { default } from "@/components/tickets/BuyTicketsScreen";
