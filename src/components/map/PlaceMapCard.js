export default function PlaceMapCard() {
  return null;
}
