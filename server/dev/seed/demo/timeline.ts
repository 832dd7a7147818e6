import type { DevServer } from "../../dev-server.ts";

/** Runs `work` and the jobs that it triggers on an earlier clock, so that its records are dated then. */
export async function runInPast<Result>(
  server: DevServer,
  ageMinutes: number,
  work: () => Result | Promise<Result>,
): Promise<Result> {
  server.clock.advance(-ageMinutes);
  try {
    const result = await work();
    await server.context.jobRunner.runAllJobs();
    return result;
  } finally {
    server.clock.advance(ageMinutes);
  }
}
