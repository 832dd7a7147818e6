export default function EntryPaymentCard(_props: { entryId: string }): null {
  return null;
}
