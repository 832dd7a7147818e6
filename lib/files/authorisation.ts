import { createResponseError, type ApiError } from "@/lib/api/errors";
import type { Runtime } from "@/lib/runtime";
import { expireSession, sessionAtom } from "@/lib/session/session";
import type { RemoteFile } from "./file-transfer";

interface AuthorisedRequest extends RemoteFile {
  /** Returns the error of a refused response, and ends the session if its token was refused. */
  handleRefusal(status: number, body: string): ApiError;
}

/** For transfers, which bypass the API client because they outlast its timeout. */
export function authoriseRequest(
  runtime: Runtime,
  path: string,
): AuthorisedRequest {
  const token = runtime.store.get(sessionAtom)?.token;
  return {
    url: runtime.adapters.serverUrl + path,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    handleRefusal(status, body) {
      const error = createResponseError(status, body);
      if (token && error.code === "unauthenticated")
        expireSession(runtime, token);
      return error;
    },
  };
}

/** The address and headers with which a player or an image loads a stored file. */
export function getRemoteFile(runtime: Runtime, fileId: string): RemoteFile {
  const { url, headers } = authoriseRequest(runtime, `/files/${fileId}`);
  return { url, headers };
}
