export type LocationAdapter = object;
