import { expect, test } from "vitest";
import { postJson } from "../../test/support/factories.ts";
import { createClient, startTestServer } from "../../test/support/server.ts";
import {
  DEMO_EMAIL,
  DEMO_PASSWORD,
  DEV_HOST_KEY,
  EMPTY_ACCOUNT_EMAIL,
} from "../logins.ts";
import { createSimulatedHost } from "../simulated-host.ts";
import { seedDatabase } from "./seed.ts";

const JUST_AFTER_MIDNIGHT = "2027-05-10T00:05:00+12:00";
const MIDDAY = "2027-05-10T12:00:00+12:00";
const JUST_BEFORE_MIDNIGHT = "2027-05-10T23:55:00+12:00";

async function seedAt(instant: string) {
  const server = await startTestServer({
    baseClock: { now: () => new Date(instant) },
  });
  await seedDatabase(server, { includeDemoData: true });

  async function signIn(email: string) {
    const { token } = await postJson(server.guest, "/auth/sessions", {
      method: "password",
      email,
      password: DEMO_PASSWORD,
    });
    const client = createClient(server.url, token);
    return async (path: string) =>
      (await client.get(path).expect(200)).body.items;
  }

  async function listStagesInUse() {
    const [running] = (await server.guest.get("/competitions")).body.items;
    const { body } = await server.guest.get(
      `/competitions/${running.id}/schedule`,
    );
    const items = body.items.filter(({ status }) => status === "on_stage");
    return items.map(({ stageName }) => stageName).sort();
  }

  return { server, signIn, listStagesInUse };
}

test("the demo family has something on every screen, and the other login has nothing", async () => {
  const { signIn } = await seedAt(MIDDAY);
  const readItems = await signIn(DEMO_EMAIL);
  async function readDistinct(path: string, field: string) {
    return [
      ...new Set((await readItems(path)).map((item) => item[field])),
    ].sort();
  }

  expect({
    attentionKinds: await readDistinct("/attention-items", "kind"),
    entryStatuses: await readDistinct("/entries", "status"),
    messageTypes: await readDistinct("/messages", "type"),
    placings: await readDistinct("/results", "placing"),
    ticketCount: (await readItems("/tickets")).length,
    emptyAccountProfiles: await (
      await signIn(EMPTY_ACCOUNT_EMAIL)
    )("/profiles"),
  }).toEqual({
    attentionKinds: ["invite", "music", "payment", "questions", "waiver"],
    entryStatuses: ["invited", "paid", "unpaid", "waitlisted"],
    messageTypes: [
      "host_message",
      "invoice",
      "new_comp",
      "results_in",
      "schedule_out",
      "waitlist_invite",
    ],
    placings: [1, 2, 3, null],
    ticketCount: 3,
    emptyAccountProfiles: [],
  });
});

test("both stages are in use when the seed runs just after midnight", async () => {
  const { listStagesInUse } = await seedAt(JUST_AFTER_MIDNIGHT);

  expect(await listStagesInUse()).toEqual(["Main stage", "Studio"]);
});

test("the simulated host plays a day that runs past midnight to its end, and releases its results", async () => {
  const { server, signIn, listStagesInUse } =
    await seedAt(JUST_BEFORE_MIDNIGHT);
  const host = await createSimulatedHost(server.url, DEV_HOST_KEY);

  while ((await host.playStep()).length > 0);

  expect(await listStagesInUse()).toEqual([]);
  expect(await (await signIn(DEMO_EMAIL))("/results")).toHaveLength(9);
});
