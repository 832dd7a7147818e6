import { useTickets } from "./queries";

/** Keeps the tickets stored on the phone, so that one opens at the door without ever having been viewed. */
export function useTicketPrefetch(): void {
  useTickets();
}
