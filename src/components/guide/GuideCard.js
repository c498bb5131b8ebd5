export default function GuideCard() {
  return null;
}
