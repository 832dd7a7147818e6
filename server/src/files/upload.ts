import path from "node:path";
import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer from "multer";
import { z } from "zod";
import type { Context } from "../context.ts";
import { ApiError, parseInput } from "../http/errors.ts";
import { assertWithinQuota, createFile } from "./creation.ts";
import { isSystemError } from "./inspection.ts";
import { createTooLargeError, MAX_BYTES_BY_PURPOSE } from "./limits.ts";
import type { FileOwner, FilePurpose, StoredFile } from "./schemas.ts";

const FIELD_LIMITS = { files: 1, fields: 10, fieldSize: 4096 };
/** An upper bound for the fields, part headers and boundaries around the file. */
const MAX_ENVELOPE_BYTES = 64 * 1024;

/**
 * Streams the multipart `file` to disk, then checks and stores it. The `purpose` field defaults to
 * the first of `purposes`. The other text fields are left in `request.body`.
 */
export async function receiveUpload(
  context: Context,
  request: Request,
  response: Response,
  { owner, purposes }: { owner: FileOwner; purposes: FilePurpose[] },
): Promise<StoredFile> {
  const maxByteCount = Math.max(
    ...purposes.map((purpose) => MAX_BYTES_BY_PURPOSE[purpose]),
  );
  const minByteCount =
    Number(request.headers["content-length"] ?? 0) - MAX_ENVELOPE_BYTES;
  if (minByteCount > maxByteCount) throw createTooLargeError(maxByteCount);
  assertWithinQuota(context, owner, minByteCount);

  return createFile(context, owner, async (temporaryPath) => {
    await readMultipartBody(request, response, temporaryPath, maxByteCount);
    if (!request.file) {
      throw new ApiError(
        "validation_failed",
        "The body must be multipart/form-data with a file part named file",
      );
    }
    const fieldsSchema = z.object({
      purpose: z.enum(purposes),
      name: z.string(),
    });
    return parseInput(fieldsSchema, {
      purpose: purposes[0],
      name: request.file.originalname,
      ...request.body,
    });
  });
}

async function readMultipartBody(
  request: Request,
  response: Response,
  filePath: string,
  maxByteCount: number,
): Promise<void> {
  const middleware = multer({
    storage: multer.diskStorage({
      destination: path.dirname(filePath),
      filename: (_request, _file, callback) =>
        callback(null, path.basename(filePath)),
    }),
    defParamCharset: "utf8",
    limits: { ...FIELD_LIMITS, fileSize: maxByteCount },
  }).single("file");
  try {
    await promisify(middleware)(request, response);
  } catch (error) {
    if (isSystemError(error)) throw error;
    const { code, message } = error as multer.MulterError;
    if (code === "LIMIT_FILE_SIZE") throw createTooLargeError(maxByteCount);
    throw new ApiError(
      "validation_failed",
      `Malformed multipart body: ${message}`,
    );
  }
}
