import type { Job } from "../context.ts";
import { CLEANUP_JOB_NAME, cleanUpFiles } from "./service.ts";

export const jobs: Job[] = [
  { name: CLEANUP_JOB_NAME, intervalSeconds: 3600, run: cleanUpFiles },
];
