import type { Job } from "../context.ts";
import { broadcastJob } from "./service.ts";

export const jobs: Job[] = [broadcastJob];
