import { parseArgs } from "node:util";
import { z } from "zod";
import { systemClock } from "../clock.ts";
import { loadConfigOrExit } from "../config.ts";
import { openDatabase } from "../database/database.ts";
import { createToken } from "../database/tokens.ts";
import { hostInputSchema } from "../hosts/schemas.ts";
import { createHost } from "../hosts/service.ts";

const { values } = parseArgs({
  options: {
    name: { type: "string" },
    email: { type: "string" },
    address: { type: "string" },
    country: { type: "string" },
  },
});

const input = hostInputSchema.safeParse(values);
if (!input.success) {
  console.error(
    "Usage: create-host --name NAME --email EMAIL --address ADDRESS --country NZ|AU|GB|US",
  );
  console.error(z.prettifyError(input.error));
  process.exit(1);
}

const database = openDatabase(loadConfigOrExit().dataDirectory);
const key = createToken();
const host = createHost({ database, clock: systemClock }, input.data, key);
database.connection.close();
console.log(
  `Created host ${host.id}. Only a hash of its key is stored, so save the key now:\n${key}`,
);
