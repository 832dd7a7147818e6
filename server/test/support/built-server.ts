import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { onTestFinished } from "vitest";
import { startSmtpInbox } from "../../dev/smtp-inbox.ts";
import { createClient, createTemporaryDirectory } from "./server.ts";

/** Resolves with the output, or rejects with the exit `code` and `stderr`. */
export function runScript(
  scriptPath: string,
  args: string[],
  env: NodeJS.ProcessEnv,
) {
  return promisify(execFile)(process.execPath, [scriptPath, ...args], { env });
}

/** The required variables, with an empty data directory and a loopback SMTP inbox. */
export async function createEnvironment() {
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.close);
  return {
    PORT: "0",
    LISTEN_ADDRESS: "127.0.0.1",
    DATA_DIRECTORY: createTemporaryDirectory(),
    PUBLIC_URL: "https://sidestage.example",
    SMTP_URL: inbox.url,
    MAIL_FROM: "hello@sidestage.example",
  };
}

export async function startBuiltServer(
  buildDirectory: string,
  env: NodeJS.ProcessEnv,
) {
  const child = spawn(
    process.execPath,
    [path.join(buildDirectory, "dist/main.js")],
    { env, stdio: ["ignore", "pipe", "inherit"] },
  );
  const exit = once(child, "exit");
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await exit;
  });
  const logLines = createInterface(child.stdout);

  function waitForLogEntry(message: string) {
    return new Promise<{ address: { port: number } }>((resolve, reject) => {
      logLines.on("line", (line) => {
        const entry = JSON.parse(line);
        if (entry.msg === message) resolve(entry);
      });
      logLines.on("close", () =>
        reject(new Error(`The server exited before it logged "${message}"`)),
      );
    });
  }

  const { address } = await waitForLogEntry("listening");
  const url = `http://127.0.0.1:${address.port}`;
  return { url, child, exit, waitForLogEntry, guest: createClient(url) };
}
