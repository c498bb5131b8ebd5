import PropTypes from 'prop-types';
import Button from '../common/Button.js';
import EmptyState from '../common/EmptyState.js';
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

/** What keeps the camera from running, if anything does, and the way past it. */
export default function CameraObstacle({ camera, purpose }) {
  if (!OBSTACLES[camera.status]) return null;

  const { title, advice, action } = OBSTACLES[camera.status];
  return (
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
  );
}

CameraObstacle.propTypes = {
  camera: PropTypes.shape({
    status: PropTypes.string.isRequired,
    start: PropTypes.func.isRequired,
  }).isRequired,
  purpose: PropTypes.string.isRequired,
};
