import PropTypes from 'prop-types';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { SORTS } from '../../domain/browse/sorting.js';
import { styles } from '../../styles/ListHeading_styles.js';
import Button from '../common/Button.js';
import OptionSheet from '../filters/OptionSheet.js';

export default function SortButton({ sort, sorts, onChoose }) {
  const [isOpen, setIsOpen] = useState(false);

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function choose(chosen) {
    setIsOpen(false);
    onChoose(chosen);
  }

  return (
    <>
      <Button
        variant="plain"
        icon="swap-vertical"
        label={SORTS[sort].label}
        aria-label={`Sort by: ${SORTS[sort].label}`}
        onPress={open}
        style={styles.button}
        testID="sort"
      />
      {isOpen && (
        <OptionSheet
          name="sort"
          title="Sort by"
          options={sorts.map((value) => ({ value, label: SORTS[value].label }))}
          chosen={sort}
          onChoose={choose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

SortButton.propTypes = {
  sort: PropTypes.oneOf(Object.keys(SORTS)).isRequired,
  sorts: PropTypes.arrayOf(PropTypes.string).isRequired,
  onChoose: PropTypes.func.isRequired,
};
