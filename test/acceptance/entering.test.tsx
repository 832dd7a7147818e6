import { screen } from "@testing-library/react-native";
import {
  arrangeFamily,
  createAccessCode,
  createCode,
  createExtra,
  DUO,
  FAMILY_FEE,
  LATE_WINDOW,
  listEntryStatuses,
  listSeventeenSections,
  occupySection,
} from "../support/entering";
import {
  createHostClient,
  createPaidEntry,
  createSection,
  getInstantInDays,
} from "../support/factories";
import {
  enterText,
  pressControl,
  restartApp,
  setUpServer,
} from "./support/app";
import { expireSessionAndSignIn } from "./support/session";
import {
  applyCode,
  draftFirstSolo,
  openSummary,
  openWizard,
  payByCard,
} from "./support/wizard";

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
  await openSummary(server, family);

  await applyCode(" studio10 ");

  expect(await screen.findByLabelText("Total (NZD): $22.50")).toBeOnTheScreen();
});

test("a wrong code is named, and the draft is kept", async () => {
  await openSummary(server, await arrangeFamily(server));

  await applyCode("nope");

  await screen.findByText(
    "We don’t recognise NOPE. Check the code and try again.",
  );
  await pressControl("Previous step");
  expect(await screen.findByText("Mia Tane · River Song")).toBeOnTheScreen();
});

test("an early code allows payment before entries open", async () => {
  const family = await arrangeFamily(server, {
    competition: { entriesOpenAt: getInstantInDays(2) },
  });
  await createAccessCode(server, family.competition.id, "early");
  await openSummary(server, family, { buttonName: "Prepare entries" });

  await applyCode("early");
  await pressControl("Choose how to pay");

  expect(await screen.findByLabelText("Card number")).toBeOnTheScreen();
});

test("a late entry asks for a late code, which allows payment", async () => {
  const family = await arrangeFamily(server, { competition: LATE_WINDOW });
  await createAccessCode(server, family.competition.id, "late");
  await openSummary(server, family);

  await screen.findByText(/late entry code/);
  await pressControl("Add a code to enter");
  await enterText("Code", "late");
  await pressControl("Apply code");
  await pressControl("Choose how to pay");

  expect(await screen.findByLabelText("Card number")).toBeOnTheScreen();
});

test("17 entries and a family fee are one payment of 17600", async () => {
  const family = await arrangeFamily(server);
  const { user, mia, ana, competition } = family;
  const entries = [];
  for (const fields of listSeventeenSections()) {
    const section = await createSection(server, competition.id, fields);
    const profileIds = section.kind === "solo" ? [mia.id] : [mia.id, ana.id];
    entries.push({ sectionId: section.id, profileIds });
  }
  await createExtra(server, competition.id, FAMILY_FEE);
  await openSummary(server, family, { entries });

  await pressControl("Choose how to pay");
  await payByCard();
  await screen.findByText("17 entries confirmed");

  expect((await user.client.get("/orders")).items).toMatchObject([
    { itemCount: 17, totalMinor: 17600, paidMinor: 17600 },
  ]);
});

test("a further solo takes 4 taps, although the host offers extras", async () => {
  const family = await arrangeFamily(server);
  await createSection(server, family.competition.id, { name: "Tap Solo" });
  await createExtra(server, family.competition.id);
  await openSummary(server, family);

  await pressControl("Add another entry");
  await pressControl(/^Tap Solo/);
  await pressControl(/^Mia Tane/, "radio");
  await screen.findByLabelText("Performance title");
  await pressControl("Continue");

  expect(await screen.findByLabelText("Total (NZD): $50.00")).toBeOnTheScreen();
});

test("a second performer joins a solo without choosing its section again", async () => {
  await openWizard(server, await arrangeFamily(server));
  await pressControl(/^Lyrical Solo/);
  await pressControl(/^Mia Tane/, "radio");

  await pressControl("Enter someone else in this section");
  await pressControl(/^Ana Tane/, "radio");
  await screen.findByLabelText("Performance title");
  await pressControl("Continue");

  expect(await screen.findByLabelText("Total (NZD): $50.00")).toBeOnTheScreen();
});

test("a section that fills before payment moves to the waitlist, and the rest is paid", async () => {
  const family = await arrangeFamily(server, { section: { capacity: 1 } });
  const tapSolo = await createSection(server, family.competition.id, {
    name: "Tap Solo",
  });
  await openSummary(server, family, {
    entries: [{}, { sectionId: tapSolo.id, profileIds: [family.ana.id] }],
  });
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

test("entries that close before payment say so, and the draft is kept", async () => {
  const family = await arrangeFamily(server);
  await openSummary(server, family);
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
  await openSummary(server, family);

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
  await openSummary(server, family);

  await expireSessionAndSignIn(server, family.user);

  expect(await screen.findByText("Mia Tane · River Song")).toBeOnTheScreen();
});
