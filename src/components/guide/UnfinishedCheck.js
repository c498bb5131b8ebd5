import PropTypes from 'prop-types';
import { useState } from 'react';
import Button from '../common/Button.js';
import ConfirmSheet from '../common/ConfirmSheet.js';
import Notice from '../common/Notice.js';
import Wrap from '../common/Wrap.js';

const UNCHECKED = {
  title: 'Only the words were checked',
  detail: 'What is marked Unchecked has a true quote, but may misread it.',
};
const NEWER = {
  title: 'A new version waits for its check',
  detail: 'The earlier one is kept until then.',
};
const ALSO_NEEDS = {
  offline: ', and needs a connection',
  noKey: ', which you can add in Settings',
};

/** The way to finish a second reading and, if that is a draft's, to read or discard the draft. */
export default function UnfinishedCheck({ availability, onFinish, draft }) {
  const [isConfirming, setConfirming] = useState(false);
  const { title, detail } = draft ? NEWER : UNCHECKED;
  const cost = `The check takes one small request on your key${ALSO_NEEDS[availability] ?? ''}.`;
  return (
    <Notice title={title} detail={`${detail} ${cost}`} testID="guide-unchecked">
      <Wrap>
        <Button
          label="Finish the check"
          variant="outlined"
          disabled={availability !== 'ready'}
          onPress={onFinish}
          testID="guide-finish-check"
        />
        {draft && (
          <>
            <Button
              label={draft.isShown ? 'Read the earlier one' : 'Read the new one'}
              variant="plain"
              onPress={draft.toggle}
              testID="guide-toggle-draft"
            />
            <Button
              label="Discard the new one"
              variant="plain"
              onPress={() => setConfirming(true)}
              testID="guide-discard-draft"
            />
          </>
        )}
      </Wrap>
      {draft && isConfirming && (
        <ConfirmSheet
          title="Discard the new version?"
          detail="It has been paid for, and cannot be brought back."
          confirmLabel="Discard"
          destructive
          onConfirm={draft.discard}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Notice>
  );
}

UnfinishedCheck.propTypes = {
  availability: PropTypes.string.isRequired,
  onFinish: PropTypes.func.isRequired,
  draft: PropTypes.shape({
    isShown: PropTypes.bool.isRequired,
    toggle: PropTypes.func.isRequired,
    discard: PropTypes.func.isRequired,
  }),
};
