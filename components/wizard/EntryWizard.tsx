export default function EntryWizard(_props: {
  competitionId: string;
  sectionId?: string;
  onClose(): void;
}): null {
  return null;
}
