import PropTypes from 'prop-types';
import { useAiAvailability } from '../../hooks/ai/useAiAvailability.js';
import AddKeyNotice from '../ai/AddKeyNotice.js';
import AiFailureNotice from '../ai/AiFailureNotice.js';
import NeedsConnectionNotice from '../ai/NeedsConnectionNotice.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Progress from '../common/Progress.js';

const STILL_WORKS = 'You can still line up the photo.';

/** The Compare button, or what it is doing, and whatever keeps it from working. */
export default function CompareAction({
  hasBothPictures,
  isComparing,
  error,
  onCompare,
  onCancel,
}) {
  const availability = useAiAvailability();
  const canCompare = hasBothPictures && availability === 'ready';
  if (isComparing) {
    return <Progress label="Comparing the two pictures" onCancel={onCancel} testID="comparing" />;
  }
  return (
    <>
      <Button
        label="Compare"
        icon="git-compare-outline"
        disabled={!canCompare}
        onPress={onCompare}
        testID="compare"
      />
      {availability === 'noKey' && (
        <AddKeyNotice title="Add your key in Settings to use Compare" detail={STILL_WORKS} />
      )}
      {availability === 'offline' && <NeedsConnectionNotice detail={STILL_WORKS} />}
      {availability === 'ready' &&
        (error ? (
          <AiFailureNotice failure={error} onRetry={canCompare ? onCompare : undefined} />
        ) : (
          <AppText variant="caption" color="muted">
            Compare sends the old photo and one camera frame to your AI provider.
          </AppText>
        ))}
    </>
  );
}

CompareAction.propTypes = {
  hasBothPictures: PropTypes.bool.isRequired,
  isComparing: PropTypes.bool.isRequired,
  error: PropTypes.object,
  onCompare: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
};
