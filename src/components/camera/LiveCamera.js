import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/LiveCamera_styles.js';

/** The back camera's view, with its children laid over it. It runs only while its screen shows. */
export default function LiveCamera({ camera, style, children, ...viewProps }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.frame, style]} {...viewProps}>
      {isFocused && (
        <View style={styles.fill} role="img" aria-label="Live camera view" testID="live-camera">
          <CameraView facing="back" style={styles.fill} {...camera.viewProps} />
        </View>
      )}
      {children}
    </View>
  );
}

LiveCamera.propTypes = {
  camera: PropTypes.shape({ viewProps: PropTypes.object.isRequired }).isRequired,
  style: PropTypes.any,
  children: PropTypes.node,
};
