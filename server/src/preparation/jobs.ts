import { getInstant } from "../clock.ts";
import type { Job } from "../context.ts";
import { deleteExpiredPairings } from "./repository.ts";

export const jobs: Job[] = [
  {
    name: "delete_expired_pairing_codes",
    intervalSeconds: 600,
    run: (context) =>
      deleteExpiredPairings(context.database, getInstant(context.clock)),
  },
];
