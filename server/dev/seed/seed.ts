import { authenticateHost, createHost } from "../../src/hosts/service.ts";
import type { DevServer } from "../dev-server.ts";
import { DEV_HOST_KEY } from "../logins.ts";
import { DEV_HOST } from "./dev-host.ts";

/** Does nothing to a database that was already seeded. */
export async function seedDatabase(
  server: DevServer,
  options: { includeDemoData: boolean },
): Promise<void> {
  if (authenticateHost(server.context, DEV_HOST_KEY)) return;
  createHost(server.context, DEV_HOST, DEV_HOST_KEY);
  if (!options.includeDemoData) return;
  // Loaded here, so that the servers that tests start without demo data start sooner.
  const { seedDemoData } = await import("./demo-data.ts");
  await seedDemoData(server);
}
