import CameraObstacle from '../components/camera/CameraObstacle.js';
import Page from '../components/common/Page.js';
import Screen from '../components/common/Screen.js';
import LocationGate from '../components/identify/LocationGate.js';
import Viewfinder from '../components/identify/Viewfinder.js';
import { useCamera } from '../hooks/camera/useCamera.js';
import { usePosition } from '../hooks/nearby/usePosition.js';

const PURPOSE = 'Identify uses the camera to name the listed place in front of you.';

export default function IdentifyScreen() {
  const camera = useCamera();
  const location = usePosition({ follows: true });
  return (
    <Screen title="Identify" isRoot testID="identify-screen">
      {camera.status === 'granted' ? (
        <LocationGate location={location}>
          <Viewfinder camera={camera} location={location} />
        </LocationGate>
      ) : (
        <Page>
          <CameraObstacle camera={camera} purpose={PURPOSE} />
        </Page>
      )}
    </Screen>
  );
}
