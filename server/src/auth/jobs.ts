import { getInstant } from "../clock.ts";
import type { Job } from "../context.ts";
import { deleteExpiredRows } from "./repository.ts";
import { revocationJob } from "./revocations.ts";

export const jobs: Job[] = [
  {
    name: "delete_expired_credentials",
    intervalSeconds: 10 * 60,
    run: ({ database, clock }) =>
      database.transaction(() =>
        deleteExpiredRows(database, getInstant(clock)),
      ),
  },
  revocationJob,
];
