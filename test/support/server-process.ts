import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

async function spawnServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, [process.env.DEV_SERVER_ENTRY], {
    env: { ...process.env, PUBLIC_HOSTNAME: "127.0.0.1", ...environment },
    // The server stops when the IPC channel closes, so a killed test run leaves no process behind.
    stdio: ["ignore", "pipe", "inherit", "ipc"],
  });
  const url = await new Promise<string>((resolve, reject) => {
    child.once("exit", (exitCode) =>
      reject(new Error(`The server exited with code ${exitCode}`)),
    );
    child.stdout.on("data", (chunk) => {
      const match = /listening on (http:\S+)/.exec(String(chunk));
      if (match) resolve(match[1]);
      else process.stderr.write(chunk);
    });
  });
  return { child, url };
}

/** Runs the dev server that global-setup.ts built, as a child process on loopback, with its own database. */
export async function startServerProcess({ hasDemoData = false } = {}) {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), "sidestage-"));
  const environment = {
    DATA_DIRECTORY: dataDirectory,
    DEMO_DATA: String(hasDemoData),
  };
  let { child, url } = await spawnServer({ ...environment, PORT: "0" });

  async function killProcess() {
    if (child.kill("SIGKILL")) await once(child, "exit");
  }

  return {
    url,
    killProcess,
    /** Starts the killed server again, on the same port and database. */
    async restartProcess() {
      ({ child } = await spawnServer({
        ...environment,
        PORT: new URL(url).port,
      }));
    },
    async stop() {
      await killProcess();
      rmSync(dataDirectory, { recursive: true, force: true });
    },
  };
}
