import PropTypes from 'prop-types';
import { useState } from 'react';
import Button from '../common/Button.js';
import Sheet from '../common/Sheet.js';
import TextField from '../common/TextField.js';
import SectionJumps from './SectionJumps.js';

export default function GoToSheet({ unit, pageCount, sections, onGo, onClose }) {
  const [typed, setTyped] = useState('');
  const [isRefused, setIsRefused] = useState(false);

  function submit() {
    const page = Number(typed);
    if (Number.isInteger(page) && page >= 1 && page <= pageCount) onGo({ page });
    else setIsRefused(true);
  }

  return (
    <Sheet title="Go to" onClose={onClose} testID="go-to-sheet">
      <SectionJumps sections={sections} onJump={onGo} />
      <TextField
        label={unit}
        hint={`From 1 to ${pageCount}`}
        error={isRefused ? `Enter a number from 1 to ${pageCount}.` : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        inputMode="numeric"
        enterKeyHint="go"
        testID="go-to-field"
      />
      <Button label="Go" onPress={submit} testID="go-to-submit" />
    </Sheet>
  );
}

GoToSheet.propTypes = {
  unit: PropTypes.string.isRequired,
  pageCount: PropTypes.number.isRequired,
  sections: PropTypes.object.isRequired,
  onGo: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
