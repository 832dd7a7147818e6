import { describe, expect, test } from "vitest";
import {
  COMPETITION_INPUT,
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createTestHost,
  createTestUser,
  postJson,
} from "../../test/support/factories.ts";
import { startTestServer } from "../../test/support/server.ts";

const FINGERPRINT = Array(32).fill("AB").join(":");

async function arrangePage(overrides = {}) {
  const server = await startTestServer();
  const host = createTestHost(server);
  const { id } = await createPublishedCompetition(host, overrides);
  const getPage = async (query = {}) =>
    (await server.guest.get(`/c/${id}`).query(query).expect(200)).text;
  return { server, host, id, getPage };
}

async function arrangeSchedule({ isPublished = true } = {}) {
  const arranged = await arrangePage();
  const { server, host, id } = arranged;
  const user = createTestUser(server);
  const performer = await createPerformer(user, { name: "Mia Tane" });
  const entry = await createPaidEntry(user, await createSection(host, id), {
    profileIds: [performer.id],
  });
  const { body } = await host.client
    .put(`/host/competitions/${id}/schedule`)
    .send({
      items: [
        {
          kind: "competitor",
          refId: entry.id,
          currentStart: "2027-07-09T10:00:00+12:00",
        },
        {
          kind: "break",
          title: "Prizegiving",
          currentStart: "2027-07-10T17:00:00+12:00",
        },
      ],
    })
    .expect(200);
  if (isPublished)
    await postJson(
      host.client,
      `/host/competitions/${id}/schedule/publication`,
    );
  return { ...arranged, itemId: body.added[0].id };
}

describe("the shared page", () => {
  test("is the competition's shareUrl", async () => {
    const { server, id } = await arrangePage();

    const { body } = await server.guest.get(`/competitions/${id}`);

    expect(body.shareUrl).toBe(`${server.url}/c/${id}`);
  });

  test("has preview tags with the dates, venue and poster", async () => {
    const { getPage } = await arrangePage({
      posterUrl: "https://harbour.example/poster.jpg",
    });

    const page = await getPage();

    expect(page).toMatch(
      /"og:description" content="9 ?– ?11 July 2027 · Kōwhai Theatre, Auckland"/,
    );
    expect(page).toContain(
      '"og:image" content="https://harbour.example/poster.jpg"',
    );
  });

  test.each([
    [
      "2027-04-30T00:00:00Z",
      /Entries not open yet.*Open on Saturday 1 May 2027, 19:00/s,
    ],
    ["2027-05-10T00:00:00Z", /Entries open.*Until Friday 4 June 2027, 17:00/s],
    [
      "2027-06-05T00:00:00Z",
      /Late entries only.*Until Friday 11 June 2027, 17:00/s,
    ],
    [
      "2027-06-12T00:00:00Z",
      /Entries closed.*Since Friday 11 June 2027, 17:00/s,
    ],
  ])(
    "at %s gives the entry window in venue time",
    async (instant, expectedPattern) => {
      const { server, getPage } = await arrangePage({
        lateCloseAt: "2027-06-11T05:00:00Z",
      });

      server.clock.setTime(instant);

      expect(await getPage()).toMatch(expectedPattern);
    },
  );

  test("shows a host's markup as text", async () => {
    const { getPage } = await arrangePage({
      name: '"><script>alert(1)</script>',
    });

    expect(await getPage()).not.toContain("<script>");
  });

  test("answers a draft with a not-found page", async () => {
    const { server, host } = await arrangePage();
    const draft = await postJson(
      host.client,
      "/host/competitions",
      COMPETITION_INPUT,
    );

    const response = await server.guest.get(`/c/${draft.id}`);

    expect(response).toMatchObject({ status: 404, type: "text/html" });
  });

  test("hides a schedule that is not published", async () => {
    const { getPage } = await arrangeSchedule({ isPublished: false });

    expect(await getPage()).not.toContain("Mia");
  });

  test("shows public names only, and stays out of search engines", async () => {
    const { getPage } = await arrangeSchedule();

    const page = await getPage();

    expect(page).toContain("Mia T.");
    expect(page).not.toContain("Tane");
    expect(page).toContain('content="noindex"');
  });

  test("shows the requested day", async () => {
    const { getPage } = await arrangeSchedule();

    expect(await getPage({ day: "2027-07-10" })).toContain("Prizegiving");
  });

  test("links to the row of the competitor on stage", async () => {
    const { host, itemId, getPage } = await arrangeSchedule();

    await host.client
      .patch(`/host/schedule-items/${itemId}`)
      .send({ status: "on_stage" });

    expect(await getPage()).toMatch(
      new RegExp(`href="#item-${itemId}".*Mia T\\..*id="item-${itemId}"`, "s"),
    );
  });

  test("strikes through the original time after a delay", async () => {
    const { host, itemId, getPage } = await arrangeSchedule();
    await getPage();

    await host.client
      .patch(`/host/schedule-items/${itemId}`)
      .send({ currentStart: "2027-07-09T10:25:00+12:00" });

    expect(await getPage()).toMatch(/<s>10:00<\/s>.*<b>10:25<\/b>/s);
  });
});

describe("association files", () => {
  test("name the iOS app for shared links and passwords", async () => {
    const { guest } = await startTestServer({
      environment: {
        APPLE_TEAM_ID: "ABCDE12345",
        IOS_BUNDLE_ID: "app.sidestage",
      },
    });

    const { body } = await guest.get("/.well-known/apple-app-site-association");

    expect(body).toEqual({
      applinks: {
        details: [
          {
            appIDs: ["ABCDE12345.app.sidestage"],
            components: [{ "/": "/c/*" }],
          },
        ],
      },
      webcredentials: { apps: ["ABCDE12345.app.sidestage"] },
    });
  });

  test("name the Android app and its certificate", async () => {
    const { guest } = await startTestServer({
      environment: {
        ANDROID_PACKAGE: "app.sidestage",
        ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
      },
    });

    const { body } = await guest.get("/.well-known/assetlinks.json");

    expect(body[0].target).toEqual({
      namespace: "android_app",
      package_name: "app.sidestage",
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });

  test.each(["apple-app-site-association", "assetlinks.json"])(
    "omit %s when its app is not configured",
    async (fileName) => {
      const { guest } = await startTestServer();

      const response = await guest.get(`/.well-known/${fileName}`);

      expect(response.status).toBe(404);
    },
  );
});
