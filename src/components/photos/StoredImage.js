import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

/** Fills its parent with an image from the device. A copy on disk would outlive Clear cache. */
export default function StoredImage({ uri, label = '', ...imageProps }) {
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      accessible={Boolean(label)}
      accessibilityLabel={label}
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}

StoredImage.propTypes = { uri: PropTypes.string.isRequired, label: PropTypes.string };
