import { io } from "socket.io-client";
import { expect, test } from "vitest";
import { createCaller } from "../../bench/workload/api.ts";
import { createScenario } from "../../bench/workload/scenario.ts";
import { systemClock } from "../../src/clock.ts";
import { createTestHost } from "../support/factories.ts";
import { startTestServer } from "../support/server.ts";

const USER_COUNT = 500;

test(
  "500 users behind one address sign in and follow a schedule",
  { timeout: 300_000 },
  async () => {
    const server = await startTestServer({ baseClock: systemClock });
    const { competitionId } = await createScenario({
      url: server.url,
      inbox: server.inbox,
      hostKey: createTestHost(server).key,
    });
    const guest = createCaller(server.url);
    const emails = Array.from(
      { length: USER_COUNT },
      (_, index) => `parent${index}@example.com`,
    );

    async function followSchedule(email: string) {
      const code = /\d{6}/.exec(server.inbox.listMail(email)[0].subject)[0];
      const { token } = await guest("createSession", [], {
        method: "email_code",
        email,
        code,
      });
      await createCaller(server.url, token)("getSchedule", [competitionId]);
      const socket = io(server.url, {
        transports: ["websocket"],
        forceNew: true,
        auth: { token },
      });
      const { isJoined } = await socket.emitWithAck(
        "join",
        `competition:${competitionId}`,
      );
      socket.close();
      return isJoined;
    }

    await Promise.all(
      emails.map((email) => guest("sendEmailCode", [], { email })),
    );
    await server.advanceClock(0);
    const joinResults = await Promise.all(emails.map(followSchedule));

    expect(joinResults.filter(Boolean)).toHaveLength(USER_COUNT);
  },
);
