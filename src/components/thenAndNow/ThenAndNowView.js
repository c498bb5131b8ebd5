import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useComparison } from '../../hooks/thenAndNow/useComparison.js';
import { useFraming } from '../../hooks/photos/useFraming.js';
import { useOldPhoto } from '../../hooks/thenAndNow/useOldPhoto.js';
import { styles, viewHeight } from '../../styles/ThenAndNowView_styles.js';
import LiveCamera from '../camera/LiveCamera.js';
import AppText from '../common/AppText.js';
import Page from '../common/Page.js';
import MovablePhoto from '../photos/MovablePhoto.js';
import { placeShape } from '../place/placeShape.js';
import CompareAction from './CompareAction.js';
import ComparisonCard from './ComparisonCard.js';
import OpacitySlider from './OpacitySlider.js';
import PhotoChoice from './PhotoChoice.js';

const BOUNDS = { minScale: 0.3, maxScale: 5, overhang: 1 };
const ZOOM_STEP = 1.1;
const FIRST_OPACITY = 60;

export default function ThenAndNowView({ place, photoId, camera }) {
  const page = useRef(null);
  const { height } = useWindowDimensions();
  const [opacity, setOpacity] = useState(FIRST_OPACITY);
  const framing = useFraming(BOUNDS);
  const choice = useOldPhoto(place, photoId, framing.reset);
  const { comparison, isNew, compare, cancel, isComparing, error } = useComparison(place);
  const { photo, file } = choice;

  const compareNow = () =>
    compare({
      photo,
      uri: file.uri,
      opacity,
      framing: framing.read(),
      captureFrame: camera.captureFrame,
    });
  const bringIntoView = ({ nativeEvent }) => page.current.scrollTo({ y: nativeEvent.layout.y });

  return (
    <Page ref={page}>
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
        {/* Most places have no photo at the Library, and the way to choose one must stay in view. */}
        {photo && (
          <>
            <OpacitySlider value={opacity} onChange={setOpacity} />
            <CompareAction
              hasBothPictures={Boolean(file.uri) && camera.isReady}
              isComparing={isComparing}
              error={error}
              onCompare={compareNow}
              onCancel={cancel}
            />
          </>
        )}
      </View>
      <PhotoChoice place={place} choice={choice} />
      {comparison && (
        <ComparisonCard
          key={comparison.id}
          comparison={comparison}
          onLayout={isNew ? bringIntoView : undefined}
        />
      )}
    </Page>
  );
}

ThenAndNowView.propTypes = {
  place: placeShape.isRequired,
  photoId: PropTypes.string,
  camera: PropTypes.shape({
    isReady: PropTypes.bool.isRequired,
    captureFrame: PropTypes.func.isRequired,
  }).isRequired,
};
