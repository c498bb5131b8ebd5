export default function NominationCard() {
  return null;
}
