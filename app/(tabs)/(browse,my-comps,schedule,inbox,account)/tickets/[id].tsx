export { default } from "@/components/tickets/TicketScreen";
