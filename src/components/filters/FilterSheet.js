import PropTypes from 'prop-types';
import { useState } from 'react';
import { choicesAmong } from '../../domain/filters/choices.js';
import { useFilterOptions, useFilters } from '../../hooks/filters/useFilters.js';
import OptionSheet from './OptionSheet.js';

/** Chooses one value of a filter, or none. With a `tally`, it offers what the list in view has. */
export default function FilterSheet({ choice, tally, onClose }) {
  const { field, title, options, labelOf } = choice;
  const { filters, changeFilters } = useFilters();
  const everyOption = useFilterOptions()[options];
  const chosen = filters[field];

  const [offered] = useState(() => {
    if (!tally) return everyOption.map(({ value }) => ({ value }));
    const counted = choicesAmong(tally({ ...filters, [field]: null }, field), field);
    const lacksChosen = chosen && !counted.some(({ value }) => value === chosen);
    return lacksChosen ? [{ value: chosen, count: 0 }, ...counted] : counted;
  });

  function choose(value) {
    changeFilters({ [field]: value });
    onClose();
  }

  return (
    <OptionSheet
      name="filter"
      title={title}
      options={[
        { value: null, label: `Any ${field}` },
        ...offered.map((option) => ({ ...option, label: labelOf(option.value) })),
      ]}
      chosen={chosen}
      onChoose={choose}
      onClose={onClose}
    />
  );
}

FilterSheet.propTypes = {
  choice: PropTypes.shape({
    field: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
    options: PropTypes.string.isRequired,
    labelOf: PropTypes.func.isRequired,
  }).isRequired,
  tally: PropTypes.func,
  onClose: PropTypes.func.isRequired,
};
