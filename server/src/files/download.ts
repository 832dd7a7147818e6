import { promisify } from "node:util";
import type { Response } from "express";
import type { Context } from "../context.ts";
import type { StoredFile } from "./schemas.ts";
import { getFileDirectory } from "./storage.ts";

/** Precondition Failed and Range Not Satisfiable, which players expect unchanged. */
const CLIENT_ERROR_STATUSES = [412, 416];

/** Streams a file with Range support. A Cache-Control header that is already set stays. */
export async function sendFile(
  context: Context,
  response: Response,
  file: StoredFile,
  disposition: "attachment" | "inline" = "attachment",
): Promise<void> {
  if (disposition === "attachment") response.attachment(getDownloadName(file));
  response.type(file.contentType);
  const send = promisify<string, { root: string }, void>(
    response.sendFile.bind(response),
  );
  try {
    await send(file.id, { root: getFileDirectory(context) });
  } catch (error) {
    // Players drop the connection whenever they seek.
    if (response.destroyed) return;
    const { status = 500, message } = error as Error & { status?: number };
    if (!CLIENT_ERROR_STATUSES.includes(status)) {
      throw new Error(`File ${file.id} could not be read`, { cause: error });
    }
    response.removeHeader("Content-Disposition");
    response
      .status(status)
      .type("json")
      .json({ code: "validation_failed", message });
  }
}

/** The uploaded name can carry the wrong extension, and desktop players go by the extension. */
function getDownloadName({ name, extension }: StoredFile): string {
  return `${name.replace(/\.[a-z\d]{2,4}$/i, "")}.${extension}`;
}
