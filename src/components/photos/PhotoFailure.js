import { format } from 'date-fns/format';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Wrap from '../common/Wrap.js';

function useHasPassed(time) {
  const [passedTime, setPassedTime] = useState(null);
  useEffect(() => {
    const timer = time && setTimeout(() => setPassedTime(time), time - Date.now());
    return () => clearTimeout(timer);
  }, [time]);
  return passedTime === time;
}

/** Why photos could not be had, with Retry where that can help. Children are further actions. */
export default function PhotoFailure({ error, onRetry, children }) {
  const isBlockOver = useHasPassed(error.resumesAt);
  if (error.kind === 'offline') {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={error.message}
        detail="Those you have seen stay on this device."
        testID="photos-offline"
      />
    );
  }

  const isWaiting = error.kind === 'blocked' && !isBlockOver;
  const detail =
    isWaiting &&
    `Asking again would prolong that, so the atlas waits until ${format(error.resumesAt, 'h:mm a')}.`;
  return (
    <Notice
      tone="danger"
      title={error.message}
      detail={detail || undefined}
      testID="photos-failure"
    >
      <Wrap>
        {!isWaiting && (
          <Button
            label="Retry"
            icon="refresh"
            variant="outlined"
            onPress={onRetry}
            testID="photos-retry"
          />
        )}
        {children}
      </Wrap>
    </Notice>
  );
}

PhotoFailure.propTypes = {
  error: PropTypes.shape({
    message: PropTypes.string.isRequired,
    kind: PropTypes.string,
    resumesAt: PropTypes.number,
  }).isRequired,
  onRetry: PropTypes.func.isRequired,
  children: PropTypes.node,
};
