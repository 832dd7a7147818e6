export default function VenueMap(): null {
  return null;
}
