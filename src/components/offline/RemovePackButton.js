import PropTypes from 'prop-types';
import { useState } from 'react';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Wrap from '../common/Wrap.js';

/** Asks in place, since it may stand in a sheet. With no signal, a removal cannot be made good. */
export default function RemovePackButton({ title, pack }) {
  const [isAsking, setIsAsking] = useState(false);
  function remove() {
    setIsAsking(false);
    pack.remove();
  }
  if (isAsking) {
    return (
      <Notice
        title={`Remove the download of ${title}?`}
        detail="Its nominations and photographs will need a connection again, unless another download has them."
      >
        <Wrap>
          <Button
            label="Remove"
            variant="danger"
            onPress={remove}
            testID="confirm-remove-offline"
          />
          <Button label="Keep" variant="plain" onPress={() => setIsAsking(false)} />
        </Wrap>
      </Notice>
    );
  }
  return (
    <Button
      label="Remove from this phone"
      variant="danger"
      busy={pack.isRemoving}
      disabled={Boolean(pack.job)}
      onPress={() => setIsAsking(true)}
      testID="remove-offline"
    />
  );
}

RemovePackButton.propTypes = {
  title: PropTypes.string.isRequired,
  pack: PropTypes.object.isRequired,
};
