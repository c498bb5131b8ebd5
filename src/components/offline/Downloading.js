import PropTypes from 'prop-types';
import AppText from '../common/AppText.js';
import Progress from '../common/Progress.js';
import QuestionNotice from '../common/QuestionNotice.js';

/** A download under way, with Cancel and whatever it waits to be told. */
export default function Downloading({ job: { progress, cancel } }) {
  const { question } = progress;
  return (
    <>
      <Progress {...progress} onCancel={cancel} testID="offline-progress" />
      {question && <QuestionNotice question={question} testID="offline" />}
      <AppText variant="caption" color="muted">
        You can go on using the atlas. Keep the app open until it ends.
      </AppText>
    </>
  );
}

Downloading.propTypes = { job: PropTypes.object.isRequired };
