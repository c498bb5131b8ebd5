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
export default function CompareAction({ hasBothPictures, job, failure, onCompare }) {
  const availability = useAiAvailability();
  const canCompare = hasBothPictures && availability === 'ready';
  if (job) return <Progress {...job.progress} onCancel={job.cancel} testID="comparing" />;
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
        (failure ? (
          <AiFailureNotice failure={failure} onRetry={canCompare ? onCompare : undefined} />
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
  job: PropTypes.shape({ progress: PropTypes.object, cancel: PropTypes.func }),
  failure: PropTypes.object,
  onCompare: PropTypes.func.isRequired,
};
