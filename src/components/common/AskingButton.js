import PropTypes from 'prop-types';
import { useState } from 'react';
import Button from './Button.js';
import ConfirmNotice from './ConfirmNotice.js';

/** A button for what cannot be undone. A tap turns it into its `question`, a ConfirmNotice. */
export default function AskingButton({ question, onConfirm, testID, ...buttonProps }) {
  const [isAsking, setIsAsking] = useState(false);
  function confirm() {
    setIsAsking(false);
    onConfirm();
  }
  return isAsking ? (
    <ConfirmNotice
      {...question}
      onConfirm={confirm}
      onCancel={() => setIsAsking(false)}
      testID={testID}
    />
  ) : (
    <Button onPress={() => setIsAsking(true)} testID={testID} {...buttonProps} />
  );
}

AskingButton.propTypes = {
  question: PropTypes.object.isRequired,
  onConfirm: PropTypes.func.isRequired,
  testID: PropTypes.string.isRequired,
};
