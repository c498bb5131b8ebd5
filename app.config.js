/** Adds the optional Google Maps key. Without one, the app never offers Streets. */
export default function withMapsKey({ config }) {
  const key = process.env.GOOGLE_MAPS_API_KEY;
  const mapsPlugin = [
    'react-native-maps',
    { androidGoogleMapsApiKey: key, iosGoogleMapsApiKey: key },
  ];
  return {
    ...config,
    plugins: key ? [...config.plugins, mapsPlugin] : config.plugins,
    extra: { ...config.extra, hasMapsKey: Boolean(key) },
  };
}
