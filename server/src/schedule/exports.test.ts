import { describe, expect, test } from "vitest";
import { createTestUser } from "../../test/support/factories.ts";
import { extractPdfText } from "../../test/support/pdf.ts";
import {
  arrangeFestival,
  buildBreak,
  buildCompetitor,
  buildHeading,
} from "../../test/support/schedule.ts";

async function arrangeTwoFamilies() {
  const festival = await arrangeFestival();
  const otherEntry = await festival.enterOtherFamily("Ruby Chen");
  const [, item] = await festival.publishSchedule([
    buildHeading(festival.section, "10:00"),
    buildCompetitor(festival.entry, "10:00", { competitorNumber: "43" }),
    buildCompetitor(otherEntry, "10:03", { competitorNumber: "44" }),
  ]);
  const ownPath = `/competitions/${festival.competition.id}/my-schedule`;
  return { ...festival, item, ownPath };
}

describe("the full schedule PDF", () => {
  test("lists each day's sections and competitors in venue time", async () => {
    const { server, publicPath } = await arrangeTwoFamilies();

    const { body } = await server.guest.get(`${publicPath}.pdf`);

    expect(await extractPdfText(body)).toMatch(
      /Saturday 10 July 2027 Main stage .*Section 14 · Lyrical Solo 10:00 10:00 43 Mia T\. River Song 10:03 44 Ruby C\./,
    );
  });

  test("shows a delay that follows an earlier download", async () => {
    const { server, publicPath, item, shiftStage } = await arrangeTwoFamilies();
    await server.guest.get(`${publicPath}.pdf`);
    await shiftStage(item, 25);

    const { body } = await server.guest.get(`${publicPath}.pdf`);

    expect(await extractPdfText(body)).toContain("10:25 was 10:00");
  });

  test("is a 404 for a draft", async () => {
    const { server, publicPath, writeSchedule } = await arrangeFestival();
    await writeSchedule([buildBreak("10:00")]);

    const { status } = await server.guest.get(`${publicPath}.pdf`);

    expect(status).toBe(404);
  });
});

describe("both PDFs", () => {
  test("print names in every supported script", async () => {
    const { server, user, performer, publicPath, ownPath } =
      await arrangeTwoFamilies();
    const name = "Māia Tāne Siân Glyndŵr 陈美玲 김하늘";
    await user.client
      .patch(`/profiles/${performer.id}`)
      .send({ name, publicName: name });

    const responses = [
      await server.guest.get(`${publicPath}.pdf`),
      await user.client.get(`${ownPath}.pdf`),
    ];

    for (const { body } of responses) {
      expect(await extractPdfText(body)).toContain(name);
    }
  });
});

describe("the account's own PDF", () => {
  test("holds its own entries only, with full names", async () => {
    const { user, ownPath } = await arrangeTwoFamilies();

    const { body } = await user.client.get(`${ownPath}.pdf`);

    const text = await extractPdfText(body);
    expect(text).toContain("10:00 43 Mia Tane River Song");
    expect(text).not.toContain("Ruby");
  });

  test("says so when the account has no items", async () => {
    const { server, ownPath } = await arrangeTwoFamilies();

    const { body } = await createTestUser(server).client.get(`${ownPath}.pdf`);

    expect(await extractPdfText(body)).toContain("None of your entries");
  });
});

describe("the calendar file", () => {
  test("has one event for each own item, at its live start in UTC", async () => {
    const { user, ownPath, item, shiftStage } = await arrangeTwoFamilies();
    await shiftStage(item, 25);

    const { text, type } = await user.client.get(`${ownPath}.ics`);

    expect(type).toBe("text/calendar");
    expect(text.match(/^(DTSTART|SUMMARY).*/gm)).toEqual([
      "DTSTART:20270709T222500Z",
      "SUMMARY:Mia Tane · Lyrical Solo",
    ]);
  });

  test("marks a scratched item as cancelled", async () => {
    const { user, ownPath, item, editItem } = await arrangeTwoFamilies();
    await editItem(item, { status: "cancelled" });

    const { text } = await user.client.get(`${ownPath}.ics`);

    expect(text).toContain("STATUS:CANCELLED");
  });
});
