export default function PhotosCard() {
  return null;
}
