import { parseArgs } from "node:util";
import { loadConfigOrExit } from "../config.ts";
import { createBackup } from "../database/backup.ts";

const { output } = parseArgs({
  options: { output: { type: "string" } },
}).values;
if (!output) {
  console.error("Usage: backup --output NEW_DIRECTORY");
  process.exit(1);
}

const { dataDirectory } = loadConfigOrExit();
const fileCount = await createBackup(dataDirectory, output);
console.log(`Backed up the database and ${fileCount} files to ${output}`);
