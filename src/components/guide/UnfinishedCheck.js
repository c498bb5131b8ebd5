import PropTypes from 'prop-types';
import { useState } from 'react';
import Button from '../common/Button.js';
import ConfirmSheet from '../common/ConfirmSheet.js';
import Notice from '../common/Notice.js';
import Wrap from '../common/Wrap.js';

const ONE_REQUEST = 'Finishing the check takes one small request on your key.';
const UNCHECKED = {
  title: 'Only the words were checked',
  detail: `The quotes are in their sources, but nothing marked Unchecked has been read for its meaning, so it is not shown as Fact. ${ONE_REQUEST}`,
};
const NEWER = {
  title: 'A new version is saved, and waits for its check',
  detail: `The earlier one stays until then. ${ONE_REQUEST}`,
};

/** The way to finish a second reading and, if that is a draft's, to read or discard the draft. */
export default function UnfinishedCheck({ canFinish, onFinish, draft }) {
  const [isConfirming, setConfirming] = useState(false);
  return (
    <Notice {...(draft ? NEWER : UNCHECKED)} testID="guide-unchecked">
      <Wrap>
        <Button
          label="Finish the check"
          variant="outlined"
          disabled={!canFinish}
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
  canFinish: PropTypes.bool.isRequired,
  onFinish: PropTypes.func.isRequired,
  draft: PropTypes.shape({
    isShown: PropTypes.bool.isRequired,
    toggle: PropTypes.func.isRequired,
    discard: PropTypes.func.isRequired,
  }),
};
