export default function AlertStatusPill(): null {
  return null;
}
