import PropTypes from 'prop-types';
import { useState } from 'react';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { useNomination } from '../../hooks/nomination/useNomination.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Progress from '../common/Progress.js';
import QuestionNotice from '../common/QuestionNotice.js';
import { placeShape } from '../place/placeShape.js';

const FetchButton = (buttonProps) => (
  <Button
    label="Get the story from its nomination"
    icon="cloud-download-outline"
    variant="outlined"
    testID="fetch-opening"
    {...buttonProps}
  />
);

function Fetching({ place, onCancel }) {
  const isOnline = useIsOnline();
  const { progress, failure, retry } = useNomination(place);
  if (progress) {
    const { label, fraction, question } = progress;
    return (
      <>
        <Progress label={label} fraction={fraction} onCancel={onCancel} testID="opening-progress" />
        {question && <QuestionNotice question={question} testID="opening" />}
      </>
    );
  }
  if (!failure) return null;
  if (failure.kind === 'declined') return <FetchButton onPress={retry} />;
  if (!isOnline && failure.canResume) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title="The nomination needs a connection"
        detail="Keep this place open, and its story will appear when the signal returns."
      />
    );
  }
  return (
    <Notice tone="danger" title="The nomination could not be fetched" detail={failure.message}>
      {failure.canRetry && (
        <Button label="Retry" variant="outlined" onPress={retry} testID="opening-retry" />
      )}
    </Notice>
  );
}

Fetching.propTypes = { place: placeShape.isRequired, onCancel: PropTypes.func.isRequired };

/** One button that downloads a place's nomination where it stands, for the sake of its opening. */
export default function FetchOpening({ place }) {
  const [isAsked, setIsAsked] = useState(false);
  if (!isAsked) return <FetchButton onPress={() => setIsAsked(true)} />;
  return <Fetching place={place} onCancel={() => setIsAsked(false)} />;
}

FetchOpening.propTypes = { place: placeShape.isRequired };
