import PropTypes from 'prop-types';
import { useState } from 'react';
import { describeLosses } from '../../domain/passport/losses.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import RestoreSheet from './RestoreSheet.js';

/** The way into a `review` from useLosses.js, and what was last restored from it. */
export default function Losses({ title, why, review, testID }) {
  const [isOpen, setIsOpen] = useState(false);
  const { counts, restoring } = review;
  const hasAny = counts?.total > 0;
  if (isOpen && !hasAny) setIsOpen(false);

  function open() {
    restoring.reset();
    setIsOpen(true);
  }

  if (!hasAny) {
    return restoring.data ? (
      <Notice tone="success" title="Restored" detail={describeLosses(restoring.data, 'restored')} />
    ) : null;
  }
  return (
    <>
      <Notice title={title} detail={describeLosses(counts, why)}>
        <Button label="Review and restore" variant="plain" onPress={open} testID={testID} />
      </Notice>
      {isOpen && <RestoreSheet title={title} review={review} onClose={() => setIsOpen(false)} />}
    </>
  );
}

Losses.propTypes = {
  title: PropTypes.string.isRequired,
  why: PropTypes.string.isRequired,
  review: PropTypes.object.isRequired,
  testID: PropTypes.string.isRequired,
};
