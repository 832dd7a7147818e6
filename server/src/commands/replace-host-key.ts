import { parseArgs } from "node:util";
import { loadConfigOrExit } from "../config.ts";
import { openDatabase } from "../database/database.ts";
import { createToken } from "../database/tokens.ts";
import { replaceHostKey } from "../hosts/service.ts";

const { id } = parseArgs({ options: { id: { type: "string" } } }).values;
if (!id) {
  console.error("Usage: replace-host-key --id HOST_ID");
  process.exit(1);
}

const database = openDatabase(loadConfigOrExit().dataDirectory);
const key = createToken();
const isReplaced = replaceHostKey({ database }, id, key);
database.connection.close();
if (!isReplaced) {
  console.error(`No host has id ${id}`);
  process.exit(1);
}
console.log(
  `The earlier key of host ${id} no longer works. Save the new key now:\n${key}`,
);
