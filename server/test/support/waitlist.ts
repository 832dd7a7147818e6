import {
  arrangeCompetition,
  createEntrant,
  createPaidOrder,
  joinWaitlist,
  readEntry,
  withdrawEntry,
} from "./orders.ts";

/** A section of capacity 1 with a paid entry, with two accounts waiting. */
export async function arrangeQueue() {
  const arranged = await arrangeCompetition({ section: { capacity: 1 } });
  const { server, entrant, section } = arranged;
  const [paidEntry] = (await createPaidOrder(entrant, [section])).entries;

  async function addWaitlistedUser() {
    const user = await createEntrant(server);
    const entry = await joinWaitlist(user, section);
    return {
      user,
      entry,
      readEntry: () => readEntry(user, entry),
      accept: () => user.client.post(`/entries/${entry.id}/invite/acceptance`),
    };
  }

  return {
    ...arranged,
    paidEntry,
    addWaitlistedUser,
    first: await addWaitlistedUser(),
    second: await addWaitlistedUser(),
    freeCapacity: () => withdrawEntry(entrant, paidEntry),
  };
}
