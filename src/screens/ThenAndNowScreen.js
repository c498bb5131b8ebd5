import { useRoute } from '@react-navigation/native';
import CameraGate from '../components/camera/CameraGate.js';
import Screen from '../components/common/Screen.js';
import { placeShape } from '../components/place/placeShape.js';
import { withPlace } from '../components/place/withPlace.js';
import ThenAndNowView from '../components/thenAndNow/ThenAndNowView.js';
import { useCamera } from '../hooks/camera/useCamera.js';

function ThenAndNowScreen({ place }) {
  const { photoId } = useRoute().params;
  const camera = useCamera();
  return (
    <Screen title="Then & Now" subtitle={place.name} testID="then-and-now-screen">
      <CameraGate
        camera={camera}
        purpose="Then & Now lays an old photo over what your camera sees."
      >
        <ThenAndNowView place={place} photoId={photoId} camera={camera} />
      </CameraGate>
    </Screen>
  );
}

ThenAndNowScreen.propTypes = { place: placeShape.isRequired };

export default withPlace(ThenAndNowScreen);
