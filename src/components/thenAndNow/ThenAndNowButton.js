export default function ThenAndNowButton() {
  return null;
}
