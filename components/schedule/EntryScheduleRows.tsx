export default function EntryScheduleRows(_props: {
  entryId: string;
  competitionId: string;
}): null {
  return null;
}
