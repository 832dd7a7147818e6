import { v7 } from "uuid";

/** UUIDv7 ids increase with time, so inserts append to each index and ids can serve as cursors. */
export function createId(): string {
  return v7();
}
