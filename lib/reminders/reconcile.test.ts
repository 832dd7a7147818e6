import { createFakePushGateway } from "@/dev/fakePushGateway";
import { reconcileReminders } from "./reconcile";

const NOW = Date.parse("2027-07-10T00:00:00Z");
const REMINDER = {
  id: "solo",
  title: "Mia is on at 14:00",
  body: "Main stage",
  url: "/schedule",
  fireAt: NOW + 60_000,
};

async function arrangePending(reminder = REMINDER) {
  const gateway = createFakePushGateway();
  await gateway.schedule(reminder);
  gateway.calls.length = 0;
  return gateway;
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

test("leaves an unchanged reminder alone", async () => {
  const gateway = await arrangePending();

  await reconcileReminders(gateway, [REMINDER], false);

  expect(gateway.calls).toEqual([]);
});

test("schedules an unchanged reminder again when forced", async () => {
  const gateway = await arrangePending();

  await reconcileReminders(gateway, [REMINDER], true);

  expect(gateway.calls).toEqual([{ method: "schedule", argument: REMINDER }]);
});

test.each([{ fireAt: NOW + 120_000 }, { body: "Studio" }])(
  "replaces a reminder that changes to %j",
  async (changes) => {
    const gateway = await arrangePending();

    await reconcileReminders(gateway, [{ ...REMINDER, ...changes }], false);

    expect(await gateway.listPendingReminders()).toMatchObject([changes]);
  },
);

test("cancels a reminder that is no longer planned", async () => {
  const gateway = await arrangePending();

  await reconcileReminders(gateway, [], false);

  expect(gateway.calls).toEqual([{ method: "cancel", argument: "solo" }]);
});

test("keeps an overdue reminder that the system has yet to deliver", async () => {
  const gateway = await arrangePending({ ...REMINDER, fireAt: NOW - 1000 });

  await reconcileReminders(gateway, [], false);

  expect(gateway.calls).toEqual([]);
});

test("delays an imminent reminder to two seconds from now", async () => {
  const gateway = createFakePushGateway();

  await reconcileReminders(
    gateway,
    [{ ...REMINDER, fireAt: NOW + 100 }],
    false,
  );

  expect(await gateway.listPendingReminders()).toMatchObject([
    { fireAt: NOW + 2000 },
  ]);
});
