import type { Job } from "../context.ts";

export const jobs: Job[] = [];
