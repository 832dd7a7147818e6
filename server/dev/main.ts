import { networkInterfaces } from "node:os";
import path from "node:path";
import { startDevServer } from "./dev-server.ts";
import {
  DEMO_EMAIL,
  DEMO_PASSWORD,
  DEV_HOST_KEY,
  EMPTY_ACCOUNT_EMAIL,
} from "./logins.ts";
import { seedDatabase } from "./seed/seed.ts";

/** A phone on the same network cannot reach `localhost`, so links use the LAN address. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === "IPv4" && !address.internal)
      ?.address ?? "127.0.0.1"
  );
}

const server = await startDevServer({
  dataDirectory: path.resolve(process.env.DATA_DIRECTORY ?? ".data"),
  port: Number(process.env.PORT ?? 4000),
  hostname: process.env.PUBLIC_HOSTNAME ?? getLanAddress(),
  environment: process.env,
});
await seedDatabase(server, {
  includeDemoData: process.env.DEMO_DATA !== "false",
});
server.context.jobRunner.startTimers();

console.log(`Sidestage dev server listening on ${server.url}
  Mail, with sign-in codes  ${server.url}/dev/mail
  Demo family               ${DEMO_EMAIL}, password ${DEMO_PASSWORD}
  Empty account             ${EMPTY_ACCOUNT_EMAIL}, same password
  Host key                  ${DEV_HOST_KEY}`);

for (const eventName of ["SIGINT", "SIGTERM", "disconnect"]) {
  process.once(eventName, () => void server.stop());
}
