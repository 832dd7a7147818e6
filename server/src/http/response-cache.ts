import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";
import type { Request, Response } from "express";
import { LRUCache } from "lru-cache";
import type { z } from "zod";

const MAX_CACHE_BYTES = 128 * 1024 * 1024;

/** A JSON body that is filtered, serialised and compressed once, then sent many times. */
export class SerializedJson {
  private readonly body: Buffer;
  private readonly gzipBody: Buffer;
  private readonly etag: string;

  constructor(value: unknown) {
    this.body = Buffer.from(JSON.stringify(value));
    this.gzipBody = gzipSync(this.body);
    this.etag = `W/"${createHash("sha1").update(this.gzipBody).digest("base64url")}"`;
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

/** Holds public responses only: entries are shared between all callers. */
export interface ResponseCache {
  /** Returns the body stored under `key`, calling `build` when its `version` differs. */
  get<Schema extends z.ZodType>(options: {
    key: string;
    version: string | number;
    schema: Schema;
    build: () => z.input<Schema>;
  }): SerializedJson;
}

export function createResponseCache(): ResponseCache {
  const cache = new LRUCache<
    string,
    { version: string | number; json: SerializedJson }
  >({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ json }) => json.byteLength,
  });
  return {
    get({ key, version, schema, build }) {
      const cached = cache.get(key);
      if (cached?.version === version) return cached.json;
      const json = new SerializedJson(schema.parse(build()));
      cache.set(key, { version, json });
      return json;
    },
  };
}
