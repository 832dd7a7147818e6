import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Compiles the dev server once for a Jest or Playwright run, which starts it many times. */
export default function buildDevServer() {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), "sidestage-build-"));
  process.once("exit", () => rmSync(buildDirectory, { recursive: true }));
  execFileSync(
    process.execPath,
    ["--import", "tsx", "scripts/build-dev-server.ts", buildDirectory],
    { cwd: path.resolve(__dirname, "../../server"), stdio: "inherit" },
  );
  process.env.DEV_SERVER_ENTRY = path.join(buildDirectory, "dev/main.js");
}
