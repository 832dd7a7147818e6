export default function EntryResultRow(_props: {
  entryId: string;
  competitionId: string;
}): null {
  return null;
}
