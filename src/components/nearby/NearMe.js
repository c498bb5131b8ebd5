export default function NearMe() {
  return null;
}
