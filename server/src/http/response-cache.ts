import { hash } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Request, Response } from "express";
import { LRUCache } from "lru-cache";
import type { z } from "zod";

const MAX_CACHE_BYTES = 128 * 1024 * 1024;
const compressWithGzip = promisify(gzip);

/** A JSON body that is filtered, serialised and compressed once, then sent many times. */
export class SerializedJson {
  private readonly body: Buffer;
  private readonly gzipBody: Buffer;
  private readonly etag: string;

  constructor(body: Buffer, gzipBody: Buffer) {
    this.body = body;
    this.gzipBody = gzipBody;
    this.etag = `W/"${hash("sha1", gzipBody, "base64url")}"`;
  }

  get byteLength(): number {
    return this.body.length + this.gzipBody.length;
  }

  send(request: Request, response: Response): void {
    response.setHeader("ETag", this.etag);
    response.setHeader("Cache-Control", "no-cache");
    response.setHeader("Vary", "Accept-Encoding");
    if (request.fresh) return void response.writeHead(304).end();

    const acceptsGzip = request.acceptsEncodings("gzip") === "gzip";
    const body = acceptsGzip ? this.gzipBody : this.body;
    if (acceptsGzip) response.setHeader("Content-Encoding", "gzip");
    response.setHeader("Content-Type", "application/json; charset=utf-8");
    response.setHeader("Content-Length", body.length);
    response.end(body);
  }
}

interface ResponseSource<Schema extends z.ZodType = z.ZodType> {
  schema: Schema;
  build: () => z.input<Schema>;
}

/** Holds public responses only: entries are shared between all callers. */
export interface ResponseCache {
  /** Calls `build` once for each `key` and `version`, however many requests wait for it. */
  get<Schema extends z.ZodType>(
    options: ResponseSource<Schema> & { key: string; version: string | number },
  ): Promise<SerializedJson>;
}

/** Yields between the steps, since each takes tens of milliseconds on a large schedule. */
async function serializeJson({
  schema,
  build,
}: ResponseSource): Promise<SerializedJson> {
  const value = build();
  await setImmediate();
  const filteredValue = schema.parse(value);
  await setImmediate();
  const body = Buffer.from(JSON.stringify(filteredValue));
  return new SerializedJson(body, await compressWithGzip(body));
}

export function createResponseCache(): ResponseCache {
  const cache = new LRUCache<string, SerializedJson, ResponseSource>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (json) => json.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleJson, { context }) => serializeJson(context),
  });
  return {
    get: ({ key, version, schema, build }) =>
      cache.forceFetch(`${key} ${version}`, { context: { schema, build } }),
  };
}
