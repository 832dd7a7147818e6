export function useTicketPrefetch(): void {}
