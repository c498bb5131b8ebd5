import PropTypes from 'prop-types';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Wrap from '../common/Wrap.js';

/** What the last change to a list did, with Undo, or why it was not stored. */
export default function Outcome({ changes: { outcome, undo, dismiss } }) {
  const { error, title, detail, earlier } = outcome;
  const words = error
    ? { tone: 'danger', title: 'The list was not changed', detail: error.message }
    : { tone: 'success', title, detail };
  return (
    <Notice {...words} testID="list-outcome">
      <Wrap>
        {earlier && <Button label="Undo" variant="plain" onPress={undo} testID="undo" />}
        <Button label="OK" variant="plain" onPress={dismiss} testID="dismiss-outcome" />
      </Wrap>
    </Notice>
  );
}

Outcome.propTypes = { changes: PropTypes.object.isRequired };
