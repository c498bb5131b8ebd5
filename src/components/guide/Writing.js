import PropTypes from 'prop-types';
import { formatWait, TWO_REQUESTS } from '../../domain/guide/guideText.js';
import { useSecondsSince } from '../../hooks/ai/useSecondsSince.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import Progress from '../common/Progress.js';
import QuestionNotice from '../common/QuestionNotice.js';
import { jobShape } from './guideShapes.js';

function Waiting({ since }) {
  return (
    <AppText variant="caption" testID="guide-waiting">
      Sent {formatWait(useSecondsSince(since))} ago. If you cancel now, it may still be billed.
    </AppText>
  );
}

Waiting.propTypes = { since: PropTypes.number.isRequired };

/** A view being written: the step under way, or the question that it waits on. */
export default function Writing({ job: { progress, cancel } }) {
  const { question } = progress;
  if (question) {
    return (
      <QuestionNotice question={question} testID="guide">
        <Button label="Cancel" variant="plain" onPress={cancel} />
      </QuestionNotice>
    );
  }
  return (
    <Card testID="guide-progress">
      <Progress label={progress.label} fraction={progress.fraction} onCancel={cancel} />
      {progress.sentAt && <Waiting since={progress.sentAt} />}
      <AppText variant="caption" color="muted">
        {TWO_REQUESTS} Keep the atlas open; you can use the rest of it meanwhile.
      </AppText>
    </Card>
  );
}

Writing.propTypes = { job: jobShape.isRequired };
