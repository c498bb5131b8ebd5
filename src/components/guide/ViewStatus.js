import PropTypes from 'prop-types';
import { AI_FAILURES } from '../../data/aiFailures.js';
import AiFailureNotice from '../ai/AiFailureNotice.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import { jobShape, reportShape } from './guideShapes.js';
import Unavailable from './Unavailable.js';
import Writing from './Writing.js';

/** Whatever stands between the reader and a saved, finished report. Takes `useGuideView`'s result. */
export default function ViewStatus({
  report,
  job,
  failure,
  saveError,
  readError,
  availability,
  write,
  dismissFailure,
  saveAgain,
}) {
  if (job) return <Writing job={job} />;
  const isReady = availability === 'ready';
  // A check that failed has its own button, which does not pay for the writing again.
  const canRetry = isReady && failure?.step !== 'check';
  const saysOffline =
    availability === 'offline' && failure?.message === AI_FAILURES.offline.message;

  return (
    <>
      {readError && (
        <Notice tone="danger" title="Saved views could not be read" detail={readError.message} />
      )}
      {saveError && (
        <Notice
          tone="danger"
          title="Not saved: this will be gone when the app closes"
          detail={saveError.message}
          testID="guide-unsaved"
        >
          <Button label="Save again" variant="outlined" onPress={saveAgain} />
        </Notice>
      )}
      {failure && (
        <AiFailureNotice failure={failure} onRetry={canRetry ? write : undefined}>
          {report && failure.step !== 'check' && (
            <Button label="Keep the earlier version" variant="plain" onPress={dismissFailure} />
          )}
        </AiFailureNotice>
      )}
      {!report && !saysOffline && <Unavailable availability={availability} />}
      {!report && !failure && isReady && (
        <Button
          label="Write this view"
          icon="create-outline"
          onPress={write}
          testID="guide-write"
        />
      )}
    </>
  );
}

const errorShape = PropTypes.shape({
  message: PropTypes.string.isRequired,
  step: PropTypes.string,
});

ViewStatus.propTypes = {
  report: reportShape,
  job: jobShape,
  failure: errorShape,
  saveError: errorShape,
  readError: errorShape,
  availability: PropTypes.string.isRequired,
  write: PropTypes.func.isRequired,
  dismissFailure: PropTypes.func.isRequired,
  saveAgain: PropTypes.func.isRequired,
};
