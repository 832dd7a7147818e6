import { readResponse } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import type { Runtime } from "@/lib/runtime";
import { sessionAtom } from "@/lib/session/session";
import { createStoredAtom } from "@/lib/storage/stored-atom";
import { joinParts } from "@/lib/text";
import { enqueueGatewayTask } from "./gateway-queue";
import type { LocalNotification } from "./push-gateway";

/** A banner shows a few lines, and a host's message can run to 20,000 characters. */
const MAX_BODY_LENGTH = 500;

/** Null until the first sync, which therefore raises nothing. */
const pushCursorAtom = createStoredAtom<string | null>(
  "user",
  "push-cursor",
  null,
);

/** Raises a notification for each message since the last call. A failed request is left to the next. */
export async function presentNewMessages(runtime: Runtime): Promise<void> {
  const { api, store } = runtime;
  const session = store.get(sessionAtom);
  if (!session) return;
  const after = store.get(pushCursorAtom) ?? undefined;
  const feed = await readResponse(
    api.GET("/push-feed", { params: { query: { after } } }),
  ).catch(() => null);
  if (!feed || store.get(sessionAtom) !== session) return;

  // An overlapping call can have moved the cursor during the request. Ids increase with time.
  const currentCursor = store.get(pushCursorAtom) ?? "";
  const newMessages = feed.items.filter(({ id }) => id > currentCursor);
  if (feed.cursor > currentCursor) store.set(pushCursorAtom, feed.cursor);

  await enqueueGatewayTask(runtime, async (gateway) => {
    if (!(await gateway.hasPermission())) return;
    for (const message of newMessages)
      await gateway.present(buildNotification(message));
  });
}

function buildNotification({
  id,
  title,
  competitionName,
  body,
}: Schemas["Message"]): LocalNotification {
  return {
    id: `message:${id}`,
    title: joinParts(title, competitionName),
    body: [...body].slice(0, MAX_BODY_LENGTH).join(""),
    url: `/(inbox)/messages/${id}`,
  };
}
