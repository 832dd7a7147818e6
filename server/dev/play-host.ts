import { setTimeout as sleep } from "node:timers/promises";
import { DEV_HOST_KEY } from "./logins.ts";
import { createSimulatedHost } from "./simulated-host.ts";

const STEP_INTERVAL_MS = 6000;

const serverUrl = `http://127.0.0.1:${process.env.PORT ?? 4000}`;

try {
  const host = await createSimulatedHost(serverUrl, DEV_HOST_KEY);
  console.log(
    `Running ${host.competitionName}. Open the Schedule tab to watch; Ctrl+C stops.`,
  );
  for (;;) {
    const actions = await host.playStep();
    if (actions.length === 0) break;
    console.log(actions.join("\n"));
    await sleep(STEP_INTERVAL_MS);
  }
  console.log("Today's schedule is finished.");
} catch (error) {
  console.error(`${(error as Error).message}
This needs \`npm run dev\` at ${serverUrl}, with demo data that was seeded today.
To seed again, stop the server and delete server/.data.`);
  process.exitCode = 1;
}
