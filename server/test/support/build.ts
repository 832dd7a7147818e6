import { execFile } from "node:child_process";
import { symlinkSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { SERVER_DIRECTORY } from "../../bench/support/child-server.ts";

const DEPLOYED_NAMES = [
  "package.json",
  "node_modules",
  "migrations",
  "public",
  "templates",
];
/** The production build excludes `dev/`. The dev build starts several times sooner than tsx. */
const TARGETS = {
  production: { project: "tsconfig.build.json", outputName: "dist" },
  dev: { project: "tsconfig.dev.json", outputName: "." },
};

/** Fills `buildDirectory` with compiled code, and links the other parts of a deployment. */
export async function buildServer(
  buildDirectory: string,
  target: keyof typeof TARGETS,
): Promise<void> {
  const { project, outputName } = TARGETS[target];
  await promisify(execFile)(
    process.execPath,
    [
      "node_modules/typescript/bin/tsc",
      ...["--project", project],
      ...["--outDir", path.join(buildDirectory, outputName)],
      // `npm run typecheck` checks the types, so this skips the libraries' declaration files.
      ...["--noCheck", "--noResolve", "--lib", "es5"],
    ],
    { cwd: SERVER_DIRECTORY },
  );
  for (const name of DEPLOYED_NAMES) {
    symlinkSync(
      path.join(SERVER_DIRECTORY, name),
      path.join(buildDirectory, name),
    );
  }
}
