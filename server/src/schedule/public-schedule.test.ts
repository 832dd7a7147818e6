import { describe, expect, test } from "vitest";
import {
  createPaidEntry,
  createPublishedCompetition,
  createSection,
  postJson,
} from "../../test/support/factories.ts";
import { extractPdfText } from "../../test/support/pdf.ts";
import {
  arrangeFestival,
  buildBreak,
  buildCompetitor,
  recordEvents,
} from "../../test/support/schedule.ts";

/** Publishes Mia's performance, and reads it once so that the response is cached. */
async function arrangeCachedSchedule() {
  const festival = await arrangeFestival();
  await festival.publishSchedule([buildCompetitor(festival.entry, "10:00")]);
  const [item] = await festival.readItems();
  return { ...festival, item };
}

describe("GET /competitions/:id/schedule", () => {
  test("hides a draft", async () => {
    const { server, publicPath, writeSchedule } = await arrangeFestival();
    await writeSchedule([buildBreak("10:00")]);

    const { status, body } = await server.guest.get(publicPath);

    expect([status, body.code]).toEqual([404, "schedule_not_published"]);
  });

  test("shows a competitor's public name, title and section", async () => {
    const { item } = await arrangeCachedSchedule();

    expect(item).toMatchObject({
      competitors: [{ name: "Mia T." }],
      title: "River Song",
      sectionNumber: "14",
      sectionName: "Lyrical Solo",
      stageName: "Main stage",
      eventDay: "2027-07-10",
    });
  });

  test("answers 304 to the current ETag", async () => {
    const { server, publicPath } = await arrangeCachedSchedule();
    const { headers } = await server.guest.get(publicPath);

    const response = await server.guest
      .get(publicPath)
      .set("If-None-Match", headers.etag);

    expect(response.status).toBe(304);
  });

  test("refuses to publish an empty schedule", async () => {
    const { host, hostPath } = await arrangeFestival();

    const { body } = await host.client.post(`${hostPath}/publication`);

    expect(body.code).toBe("invalid_state");
  });
});

describe("a cached schedule", () => {
  test("shows a changed public name", async () => {
    const { user, performer, readItems } = await arrangeCachedSchedule();

    await user.client
      .patch(`/profiles/${performer.id}`)
      .send({ publicName: "M" });

    expect(await readItems()).toMatchObject([{ competitors: [{ name: "M" }] }]);
  });

  test("shows a changed title", async () => {
    const { user, entry, readItems } = await arrangeCachedSchedule();

    await user.client.patch(`/entries/${entry.id}`).send({ title: "Tides" });

    expect(await readItems()).toMatchObject([{ title: "Tides" }]);
  });

  test("shows a renamed section", async () => {
    const { host, section, readItems } = await arrangeCachedSchedule();

    await host.client
      .patch(`/host/sections/${section.id}`)
      .send({ name: "Jazz" });

    expect(await readItems()).toMatchObject([{ sectionName: "Jazz" }]);
  });

  test("shows a withdrawn entry as cancelled", async () => {
    const { user, entry, readItems } = await arrangeCachedSchedule();

    await postJson(user.client, `/entries/${entry.id}/withdrawal`);

    expect(await readItems()).toMatchObject([{ status: "cancelled" }]);
  });

  test("anonymises a deleted account", async () => {
    const { user, readItems } = await arrangeCachedSchedule();

    await user.client.delete("/me").expect(204);

    expect(await readItems()).toMatchObject([
      { title: null, competitors: [{ name: "Competitor" }] },
    ]);
  });

  test("is invalidated on phones after a changed public name", async () => {
    const { server, competition, user, performer } =
      await arrangeCachedSchedule();
    const readEvents = await recordEvents(server, competition.id);

    await user.client
      .patch(`/profiles/${performer.id}`)
      .send({ publicName: "M" });
    await server.advanceClock(0);

    expect(await readEvents()).toMatchObject([
      { name: "schedule:invalidate", payload: { revision: 3 } },
    ]);
  });
});

describe("privacy", () => {
  test("no private detail is in the schedule, its events or its PDF", async () => {
    const { server, competition, publicPath, item, editItem, ...festival } =
      await arrangeCachedSchedule();
    const readEvents = await recordEvents(server, competition.id);
    await editItem(item, { status: "on_stage" });

    const outputs = [
      (await server.guest.get(publicPath)).text,
      JSON.stringify(await readEvents()),
      await extractPdfText((await server.guest.get(`${publicPath}.pdf`)).body),
    ];

    const { performer, user } = festival;
    for (const output of outputs) {
      expect(output).toContain("Mia T.");
      expect(output).not.toMatch(
        new RegExp(`Tane|2017-03-04|Dance Studio|${performer.id}|${user.id}`),
      );
    }
  });

  test("a performer has one competitor id throughout a competition", async () => {
    const { host, competition, user, performer, entry, publishSchedule } =
      await arrangeFestival();
    const secondEntry = await createPaidEntry(
      user,
      await createSection(host, competition.id),
      { profileIds: [performer.id] },
    );

    const [first, second] = await publishSchedule([
      buildCompetitor(entry, "10:00"),
      buildCompetitor(secondEntry, "11:00"),
    ]);

    expect(second.competitors).toEqual(first.competitors);
  });

  test("a performer has another competitor id in another competition", async () => {
    const { host, user, performer, item } = await arrangeCachedSchedule();
    const { id } = await createPublishedCompetition(host);
    const entry = await createPaidEntry(user, await createSection(host, id), {
      profileIds: [performer.id],
    });
    const path = `/host/competitions/${id}/schedule`;
    await host.client
      .put(path)
      .send({ items: [buildCompetitor(entry, "10:00")] });

    const { items } = await postJson(host.client, `${path}/publication`);

    expect(items[0].competitors[0].id).not.toBe(item.competitors[0].id);
  });
});
