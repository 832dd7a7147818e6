import type { Logger } from "pino";

interface BoundJob {
  name: string;
  intervalSeconds: number;
  run(): void | Promise<void>;
}

export interface JobRunner {
  /** Runs the job now, or again after its current run. A failure is logged, never thrown. */
  runJob(name: string): Promise<void>;
  /** Runs every job once, in registration order. */
  runAllJobs(): Promise<void>;
  startTimers(): void;
  /** Stops the timers and waits for the running jobs. */
  stop(): Promise<void>;
  /** A long job checks this between steps, so that shutdown does not wait for its whole queue. */
  isStopped(): boolean;
}

/** Jobs run independently, so a hung SMTP server cannot delay the expiry of holds. */
export function createJobRunner(jobs: BoundJob[], logger: Logger): JobRunner {
  const activeRuns = new Map<string, Promise<void>>();
  const requestedNames = new Set<string>();
  const timers: NodeJS.Timeout[] = [];
  let isStopped = false;

  async function runWhileRequested(job: BoundJob): Promise<void> {
    while (requestedNames.delete(job.name) && !isStopped) {
      try {
        await job.run();
      } catch (error) {
        logger.error({ err: error, job: job.name }, "job failed");
      }
    }
    activeRuns.delete(job.name);
  }

  function runJob(name: string): Promise<void> {
    const job = jobs.find((candidate) => candidate.name === name);
    if (!job) throw new Error(`No job is registered with name ${name}`);
    requestedNames.add(name);
    const run =
      activeRuns.get(name) ?? Promise.resolve(job).then(runWhileRequested);
    activeRuns.set(name, run);
    return run;
  }

  return {
    runJob,
    async runAllJobs() {
      for (const job of jobs) await runJob(job.name);
    },
    startTimers() {
      for (const job of jobs) {
        void runJob(job.name);
        timers.push(
          setInterval(() => void runJob(job.name), job.intervalSeconds * 1000),
        );
      }
    },
    async stop() {
      isStopped = true;
      timers.forEach(clearInterval);
      await Promise.all(activeRuns.values());
    },
    isStopped: () => isStopped,
  };
}
