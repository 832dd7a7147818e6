import { once } from "node:events";
import { createReadStream, statSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

const BUILD_DIRECTORY = path.resolve(__dirname, "../../../dev/dist");

/** Serves the output of `npm run build:preview` on loopback, with index.html for every route. */
export async function startAppHost() {
  const httpServer = createServer((request, response) => {
    const filePath = path.join(
      BUILD_DIRECTORY,
      new URL(request.url, "http://127.0.0.1").pathname,
    );
    const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
    createReadStream(
      isFile ? filePath : path.join(BUILD_DIRECTORY, "index.html"),
    ).pipe(response);
  });
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    stop: () => httpServer.close(),
  };
}
