import PropTypes from 'prop-types';
import Button from '../common/Button.js';
import EmptyState from '../common/EmptyState.js';
import Page from '../common/Page.js';
import SystemSettingsButton from '../common/SystemSettingsButton.js';

const OBSTACLES = {
  unasked: { title: 'This needs the camera', action: 'Allow camera' },
  denied: {
    title: 'Camera access is turned off',
    advice: 'Allow the camera for this app in the system settings, then come back.',
  },
  failed: {
    title: 'The camera did not start',
    advice: 'Close any other app that is using the camera.',
    action: 'Try again',
  },
};

/** Shows its children once the camera may run; until then, a page that says what is in the way. */
export default function CameraGate({ camera, purpose, children }) {
  if (camera.status === 'granted') return children;
  if (camera.status === 'checking') return null;

  const { title, advice, action } = OBSTACLES[camera.status];
  return (
    <Page>
      <EmptyState
        icon="camera-outline"
        title={title}
        detail={advice ? `${purpose} ${advice}` : purpose}
        testID={`camera-${camera.status}`}
      >
        {action ? (
          <Button label={action} onPress={camera.start} testID="start-camera" />
        ) : (
          <SystemSettingsButton />
        )}
      </EmptyState>
    </Page>
  );
}

CameraGate.propTypes = {
  camera: PropTypes.shape({
    status: PropTypes.string.isRequired,
    start: PropTypes.func.isRequired,
  }).isRequired,
  purpose: PropTypes.string.isRequired,
  children: PropTypes.node,
};
