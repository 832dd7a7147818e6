export default function DraftList(): null {
  return null;
}
