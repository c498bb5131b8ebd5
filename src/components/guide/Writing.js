import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import Notice from '../common/Notice.js';
import Progress from '../common/Progress.js';
import Wrap from '../common/Wrap.js';
import { jobShape } from './guideShapes.js';

/** A view being written: the step under way, or the question that it waits on. */
export default function Writing({ job: { progress, cancel } }) {
  const { question } = progress;
  if (question) {
    return (
      <Notice title={question.title} detail={question.detail} testID="guide-question">
        <Wrap>
          {question.choices.map(({ id, label }) => (
            <Button
              key={id}
              label={label}
              variant="outlined"
              onPress={() => question.answer(id)}
              testID={`guide-choice-${id}`}
            />
          ))}
          <Button label="Cancel" variant="plain" onPress={cancel} />
        </Wrap>
      </Notice>
    );
  }
  return (
    <Card testID="guide-progress">
      <Progress label={progress.label} fraction={progress.fraction} onCancel={cancel} />
      <AppText variant="caption" color="muted">
        This can take a minute. Keep the atlas open; you can use the rest of it meanwhile.
      </AppText>
    </Card>
  );
}

Writing.propTypes = { job: jobShape.isRequired };
