export default function VisitButton() {
  return null;
}
