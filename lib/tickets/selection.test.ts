import { buildTicketChoices } from "./selection";

const ADULT = {
  id: "adult",
  competitionId: "festival",
  name: "Adult",
  priceMinor: 1500,
  capacity: 10,
  remainingCapacity: 2,
};

test("a quantity falls to what is left", () => {
  expect(buildTicketChoices([ADULT], { adult: 5 }, [])).toMatchObject([
    { qty: 2 },
  ]);
});

test("the user's own held tickets count as available", () => {
  const choices = buildTicketChoices([ADULT], { adult: 5 }, [
    { ticketTypeId: "adult", qty: 5 },
  ]);

  expect(choices).toMatchObject([{ qty: 5, availableCount: 7 }]);
});
