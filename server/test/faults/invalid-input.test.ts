import fc from "fast-check";
import { io } from "socket.io-client";
import { expect, onTestFinished, test } from "vitest";
import { OPERATIONS, sendOperation } from "../../bench/workload/api.ts";
import { SAMPLE_ENVIRONMENT, SAMPLES } from "../../bench/workload/samples.ts";
import { createScenario } from "../../bench/workload/scenario.ts";
import { systemClock } from "../../src/clock.ts";
import { createTestHost } from "../support/factories.ts";
import { startTestServer } from "../support/server.ts";
import { corruptRequest, socketPayloadArbitrary } from "./corruption.ts";

const SEED = Number(process.env.FUZZ_SEED ?? 2027);
const RUNS_WITH_BODY = Number(process.env.FUZZ_RUNS ?? 40);
const RUNS_WITHOUT_BODY = RUNS_WITH_BODY / 4;

async function arrangeScenario() {
  const server = await startTestServer({
    baseClock: systemClock,
    environment: SAMPLE_ENVIRONMENT,
  });
  return createScenario({
    url: server.url,
    inbox: server.inbox,
    hostKey: createTestHost(server).key,
  });
}

async function readStatus(response: Response) {
  await response.arrayBuffer();
  return response.status;
}

test("every operation in the OpenAPI file has a sample request", () => {
  expect(Object.keys(SAMPLES).sort()).toEqual([...OPERATIONS.keys()].sort());
});

test("every operation accepts its sample request", async () => {
  const scenario = await arrangeScenario();
  const refusals = [];

  for (const [operationId, createRequest] of Object.entries(SAMPLES)) {
    const response = await sendOperation(
      scenario.url,
      operationId,
      await createRequest(scenario),
    );
    const body = await response.text();
    if (!response.ok)
      refusals.push(`${operationId}: ${response.status} ${body}`);
  }

  expect(refusals).toEqual([]);
});

test(
  "no operation answers a corrupted request with a 5xx",
  { timeout: 600_000 },
  async () => {
    const scenario = await arrangeScenario();
    const failures = [];

    for (const [operationId, createRequest] of Object.entries(SAMPLES)) {
      const validRequest = await createRequest(scenario);
      const numRuns = validRequest.body ? RUNS_WITH_BODY : RUNS_WITHOUT_BODY;
      for (const request of fc.sample(corruptRequest(validRequest), {
        seed: SEED,
        numRuns,
      })) {
        const status = await readStatus(
          await sendOperation(scenario.url, operationId, request),
        );
        if (status >= 500)
          failures.push(
            `${operationId}: ${JSON.stringify(request).slice(0, 600)}`,
          );
      }
    }

    expect(failures).toEqual([]);
  },
);

test("a socket still joins a room after generated events", async () => {
  const server = await startTestServer();
  const socket = io(server.url, {
    transports: ["websocket"],
    auth: { token: { length: 1 } },
  });
  onTestFinished(() => void socket.close());
  const eventArbitrary = fc.tuple(
    fc.constantFrom("join", "leave", "user:invalidate"),
    fc.array(socketPayloadArbitrary, { maxLength: 3 }),
  );
  const events = fc
    .sample(eventArbitrary, { seed: SEED, numRuns: 300 })
    .filter((event) => JSON.stringify(event).length < 5000);

  for (const [eventName, payloads] of events)
    socket.emit(eventName, ...payloads);

  expect(await socket.emitWithAck("join", "competition:1")).toEqual({
    isJoined: true,
  });
});
