export default function AddExtrasSheet(_props: {
  entryId: string;
  onClose(): void;
}): null {
  return null;
}
