export { default } from "@/components/tickets/TicketsScreen";
