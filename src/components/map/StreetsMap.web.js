/** react-native-maps has no web build, and the web never offers Streets. */
export default function StreetsMap() {
  return null;
}
