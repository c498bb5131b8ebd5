import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { styles } from '../../styles/MovablePhoto_styles.js';
import IconButton from '../common/IconButton.js';
import StoredImage from './StoredImage.js';

/** Fills its parent with a photo to pinch and drag. The buttons zoom by `zoomStep` for one finger. */
export default function MovablePhoto({ uri, label, framing, zoomStep, opacity = 1 }) {
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={framing.gesture}>
        <View style={styles.window} onLayout={framing.onLayout} collapsable={false}>
          <Animated.View
            style={[StyleSheet.absoluteFill, { opacity }, framing.style]}
            testID="movable-photo"
          >
            <StoredImage uri={uri} label={label} contentFit="contain" allowDownscaling={false} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          floating
          repeats
          icon="remove"
          label="Zoom out"
          onPress={() => framing.zoomBy(1 / zoomStep)}
          testID="photo-zoom-out"
        />
        <IconButton
          floating
          repeats
          icon="add"
          label="Zoom in"
          onPress={() => framing.zoomBy(zoomStep)}
          testID="photo-zoom-in"
        />
        <IconButton
          floating
          icon="scan-outline"
          label="Fit the photo"
          onPress={framing.reset}
          testID="photo-fit"
        />
      </View>
    </GestureHandlerRootView>
  );
}

MovablePhoto.propTypes = {
  uri: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  framing: PropTypes.object.isRequired,
  zoomStep: PropTypes.number.isRequired,
  opacity: PropTypes.number,
};
