import { screen } from "@testing-library/react-native";
import {
  arrangeFamily,
  createCode,
  createExtra,
  DUO,
  listEntryStatuses,
  occupySection,
} from "../support/entering";
import {
  createHostClient,
  createPaidEntry,
  createSection,
  getInstantInDays,
  waitForEmailCode,
  waitForMailMatch,
} from "../support/factories";
import {
  enterText,
  pressControl,
  restartApp,
  setUpServer,
} from "./support/app";
import { draftFirstSolo, openWizard, payByCard } from "./support/wizard";

const server = setUpServer();

test("a duo can continue only with two performers", async () => {
  await openWizard(server, await arrangeFamily(server, { section: DUO }));
  await pressControl(/^Jazz Duo/);

  await pressControl(/^Mia Tane/, "checkbox");
  await screen.findByRole("checkbox", { name: /^Mia Tane/, checked: true });
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();

  await pressControl(/^Ana Tane/, "checkbox");
  expect(
    await screen.findByRole("button", { name: "Continue", disabled: false }),
  ).toBeEnabled();
});

test("a full section offers its waitlist, and joining sets the status to waitlisted", async () => {
  const family = await arrangeFamily(server, { section: { capacity: 1 } });
  await occupySection(server, family.section);
  await openWizard(server, family);

  expect(await screen.findByText("Join waitlist")).toBeOnTheScreen();
  await draftFirstSolo();
  await pressControl("Join waitlist");

  expect(await screen.findByText("1st in line")).toBeOnTheScreen();
  expect(await listEntryStatuses(family.user)).toEqual(["waitlisted"]);
});

test("a 10% code on a fee of 2500 shows a total of 22.50", async () => {
  const family = await arrangeFamily(server);
  await createCode(server, family.competition.id);
  await openWizard(server, family);
  await draftFirstSolo();

  await pressControl("Add a code");
  await enterText("Code", " studio10 ");
  await pressControl("Apply code");

  expect(await screen.findByLabelText("Total (NZD): $22.50")).toBeOnTheScreen();
});

test("17 entries and a family fee are one payment of 17600, and a further solo takes 4 taps", async () => {
  const family = await arrangeFamily(server, { section: { feeMinor: 800 } });
  const { user, competition } = family;
  const soloNames = [..."ABCDEFGHIJKLM"].map(
    (letter) => `Solo ${letter}${letter}${letter}`,
  );
  const ensembles = [
    { ...DUO, feeMinor: 1200 },
    { ...DUO, name: "Tap Duo", feeMinor: 1200 },
    {
      name: "Open Group",
      kind: "group",
      minSize: 2,
      maxSize: 20,
      feeMinor: 1500,
    },
  ];
  for (const section of [
    ...soloNames.map((name) => ({ name, feeMinor: 800 })),
    ...ensembles,
  ]) {
    await createSection(server, competition.id, section);
  }
  await createExtra(server, competition.id);
  await createExtra(server, competition.id, {
    name: "Family fee",
    priceMinor: 2500,
    chargeMode: "per_account",
  });
  await openWizard(server, family);
  const tap = jest.fn(pressControl);

  async function addEntry(sectionName: string, isSolo: boolean) {
    await enterText("Search sections", sectionName);
    await tap(new RegExp(`^${sectionName}`));
    await tap(/^Mia Tane/, isSolo ? "radio" : "checkbox");
    if (!isSolo) {
      await tap(/^Ana Tane/, "checkbox");
      await tap("Continue");
    }
    await screen.findByLabelText("Performance title");
    await tap("Continue");
  }

  await addEntry("Lyrical Solo", true);
  await screen.findByText("Printed programme");
  await tap("Continue");
  await screen.findByLabelText("Code");
  await tap("Continue");
  tap.mockClear();
  for (const name of soloNames) {
    await tap("Add another entry");
    await addEntry(name, true);
  }
  const tapsPerSolo = tap.mock.calls.length / soloNames.length;
  for (const { name } of ensembles) {
    await tap("Add another entry");
    await addEntry(name, false);
  }
  await tap("Choose how to pay");
  await payByCard();
  await screen.findByText("17 entries confirmed");

  expect(tapsPerSolo).toBe(4);
  expect((await user.client.get("/orders")).items).toMatchObject([
    { itemCount: 17, totalMinor: 17600, paidMinor: 17600 },
  ]);
});

test("a section that fills before payment moves to the waitlist, and the rest is paid", async () => {
  const family = await arrangeFamily(server, { section: { capacity: 1 } });
  await createSection(server, family.competition.id, { name: "Tap Solo" });
  await openWizard(server, family);
  await draftFirstSolo();
  await pressControl("Add another entry");
  await pressControl(/^Tap Solo/);
  await pressControl(/^Ana Tane/, "radio");
  await screen.findByLabelText("Performance title");
  await pressControl("Continue");
  await screen.findByLabelText("Total (NZD): $50.00");
  await occupySection(server, family.section);

  await pressControl("Choose how to pay");
  await screen.findByText(
    "Lyrical Solo has just filled. Joining its waitlist is free.",
  );
  await pressControl("Move to waitlist");
  await pressControl("Choose how to pay");
  await payByCard();
  await screen.findByText("1 entry confirmed");

  expect(await listEntryStatuses(family.user)).toEqual(["paid", "waitlisted"]);
});

test("a wrong code is named, and the draft is kept", async () => {
  await openWizard(server, await arrangeFamily(server));
  await draftFirstSolo();

  await pressControl("Add a code");
  await enterText("Code", "nope");
  await pressControl("Apply code");

  await screen.findByText(
    "We don’t recognise NOPE. Check the code and try again.",
  );
  await pressControl("Previous step");
  expect(await screen.findByText("Mia Tane · River Song")).toBeOnTheScreen();
});

test("entries that close before payment say so, and the draft is kept", async () => {
  const family = await arrangeFamily(server);
  await openWizard(server, family);
  await draftFirstSolo();
  await screen.findByLabelText("Total (NZD): $25.00");
  await createHostClient(server).patch(
    `/host/competitions/${family.competition.id}`,
    { entriesCloseAt: getInstantInDays(-1) },
  );

  await pressControl("Choose how to pay");

  await screen.findByText("Entries for this competition have closed.");
  expect(screen.getByText("Mia Tane · River Song")).toBeOnTheScreen();
});

test("a performer who was entered on another phone is named, and the draft is kept", async () => {
  const family = await arrangeFamily(server);
  await openWizard(server, family);
  await draftFirstSolo();

  await createPaidEntry(family.user, family.section, {
    profileIds: [family.mia.id],
  });

  await screen.findByText(
    "Lyrical Solo: Mia already has an entry in this section.",
  );
  expect(screen.getByText("Mia Tane · River Song")).toBeOnTheScreen();
});

test("a performer above the age limit cannot be chosen, and the row says why", async () => {
  await openWizard(
    server,
    await arrangeFamily(server, {
      competition: { ageReferenceDate: "2027-01-01" },
      section: { maxAge: 9 },
    }),
  );

  await pressControl(/^Lyrical Solo/);

  await screen.findByText(
    "Mia is 11 on 1 January 2027, and this section is for 9 and under.",
  );
  expect(screen.queryByRole("radio", { name: /^Mia Tane/ })).toBeNull();
});

test("an age limit asks for a missing date of birth, then selects the performer", async () => {
  await openWizard(
    server,
    await arrangeFamily(server, { section: { minAge: 5 } }),
  );
  await pressControl(/^Lyrical Solo/);

  await pressControl(/Add Ana’s date of birth/);
  await enterText("Date of birth", "9 July 2017");
  await pressControl("Save changes");

  expect(await screen.findByRole("radio", { name: /^Ana Tane/ })).toBeChecked();
});

test("a draft prepared before entries open survives a restart", async () => {
  const family = await arrangeFamily(server, {
    competition: { entriesOpenAt: getInstantInDays(2) },
  });
  const adapters = await openWizard(server, family, "Prepare entries");
  await draftFirstSolo();

  await restartApp(server, adapters, "/my-comps");
  await pressControl(/1 draft entry/);

  await screen.findByLabelText("Total (NZD): $25.00");
  expect(
    screen.getByRole("button", { name: "Choose how to pay" }),
  ).toBeDisabled();
});

test("an expired token leads through Sign In and back to the draft", async () => {
  const family = await arrangeFamily(server);
  const { user } = family;
  const previousCode = await waitForEmailCode(server, user.email);
  await openWizard(server, family);
  await draftFirstSolo();

  await user.client.delete("/auth/sessions/current");
  await enterText("Email", user.email);
  await pressControl("Email me a code");
  await screen.findByLabelText("6-digit code");
  await enterText(
    "6-digit code",
    await waitForMailMatch(
      server,
      user.email,
      new RegExp(`^(?!${previousCode})\\d{6}$`, "m"),
    ),
  );

  expect(await screen.findByText("Mia Tane · River Song")).toBeOnTheScreen();
});
