export default function FakeVenueMap(): null {
  return null;
}
