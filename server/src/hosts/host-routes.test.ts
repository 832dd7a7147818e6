import { expect, test } from "vitest";
import { createTestHost } from "../../test/support/factories.ts";
import { startTestServer } from "../../test/support/server.ts";

const BANK_ACCOUNT = {
  country: "GB",
  accountName: "Albion Trust",
  sortCode: "20-00-00",
  accountNumber: "5577 9911",
};

test("stores bank details without the separators that people type", async () => {
  const { client } = createTestHost(await startTestServer());

  await client.patch("/host").send({ bankAccount: BANK_ACCOUNT }).expect(200);

  expect((await client.get("/host")).body.bankAccount).toMatchObject({
    sortCode: "200000",
    accountNumber: "55779911",
  });
});

test("refuses a sort code of the wrong length, naming the field", async () => {
  const { client } = createTestHost(await startTestServer());

  const { body } = await client
    .patch("/host")
    .send({ bankAccount: { ...BANK_ACCOUNT, sortCode: "20-00" } });

  expect(body.details.issues).toEqual([
    { path: "bankAccount.sortCode", message: "Must have 6 digits" },
  ]);
});
