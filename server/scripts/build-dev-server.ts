import { cpSync } from "node:fs";
import path from "node:path";
import { buildServer } from "../test/support/build.ts";

const [buildDirectory] = process.argv.slice(2);
if (!buildDirectory) throw new Error("Usage: build-dev-server.ts <directory>");

await buildServer(buildDirectory, "dev");
// The compiler leaves out the templates and the demo media.
cpSync(
  path.join(import.meta.dirname, "../dev"),
  path.join(buildDirectory, "dev"),
  { recursive: true, filter: (source) => !source.endsWith(".ts") },
);
