import PropTypes from 'prop-types';
import { useWindowDimensions, View } from 'react-native';
import { useOverlay } from '../../hooks/thenAndNow/useOverlay.js';
import { styles, viewHeight } from '../../styles/OverlayEditor_styles.js';
import LiveCamera from '../camera/LiveCamera.js';
import AppText from '../common/AppText.js';
import MovablePhoto from '../photos/MovablePhoto.js';
import { placeShape } from '../place/placeShape.js';
import CompareAction from './CompareAction.js';
import OpacitySlider from './OpacitySlider.js';
import PhotoChoice from './PhotoChoice.js';

const ZOOM_STEP = 1.1;

/** An old photo over the live view, to line up and compare. `comparing` is from `useComparisons`. */
export default function OverlayEditor({ place, linkedId, earlier, camera, comparing }) {
  const { height } = useWindowDimensions();
  const overlay = useOverlay(place, { linkedId, earlier });
  const { photo, file, framing, opacity } = overlay;

  const compareNow = () =>
    comparing.compare({
      photo,
      uri: file.uri,
      opacity,
      framing: framing.read(),
      captureFrame: camera.captureFrame,
    });

  return (
    <>
      <View style={styles.group}>
        <LiveCamera camera={camera} style={[styles.camera, viewHeight(height)]}>
          {file.uri && (
            <MovablePhoto
              uri={file.uri}
              label={photo.title}
              framing={framing}
              zoomStep={ZOOM_STEP}
              opacity={opacity / 100}
            />
          )}
        </LiveCamera>
        <AppText variant="caption" color="muted" style={styles.hint}>
          {photo ? 'Pinch and drag to line up the photo.' : 'Choose an old photo below.'}
        </AppText>
        {photo && <OpacitySlider value={opacity} onChange={overlay.setOpacity} />}
        {/* Most places have no photo at the Library, and the way to choose one must stay in view. */}
        {(photo || comparing.job || comparing.failure) && (
          <CompareAction
            hasBothPictures={Boolean(file.uri) && camera.isReady}
            job={comparing.job}
            failure={comparing.failure}
            onCompare={compareNow}
          />
        )}
      </View>
      <PhotoChoice place={place} overlay={overlay} />
    </>
  );
}

OverlayEditor.propTypes = {
  place: placeShape.isRequired,
  linkedId: PropTypes.string,
  earlier: PropTypes.object,
  camera: PropTypes.shape({
    isReady: PropTypes.bool.isRequired,
    captureFrame: PropTypes.func.isRequired,
  }).isRequired,
  comparing: PropTypes.object.isRequired,
};
