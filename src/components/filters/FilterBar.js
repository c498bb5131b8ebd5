import { useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { KINDS } from '../../data/kinds.js';
import { useFilterOptions, useFilters } from '../../hooks/filters/useFilters.js';
import { styles } from '../../styles/FilterBar_styles.js';
import Chip from '../common/Chip.js';
import OptionSheet from './OptionSheet.js';

const CHOICES = [
  { filter: 'kind', title: 'Kind', options: 'kinds', labelOf: (kind) => KINDS[kind].plural },
  { filter: 'style', title: 'Style', options: 'styles', labelOf: (style) => style },
];

/** The chips that narrow Browse, Search and the map. A filter with no data behind it is left out. */
export default function FilterBar() {
  const { filters, isFiltered, changeFilters, clearFilters } = useFilters();
  const options = useFilterOptions();
  const [open, setOpen] = useState(null);

  function openSheet(choice) {
    Keyboard.dismiss();
    setOpen(choice);
  }

  function choose(value) {
    changeFilters({ [open.filter]: value });
    setOpen(null);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
        testID="filter-bar"
      >
        {options.landmarks.length > 0 && (
          <Chip
            role="checkbox"
            icon={filters.landmarksOnly ? 'star' : 'star-outline'}
            label="Landmarks"
            selected={filters.landmarksOnly}
            onPress={() => changeFilters({ landmarksOnly: !filters.landmarksOnly })}
            testID="filter-landmarks"
          />
        )}
        {CHOICES.filter((choice) => options[choice.options].length > 0).map((choice) => {
          const chosen = filters[choice.filter] && choice.labelOf(filters[choice.filter]);
          return (
            <Chip
              key={choice.filter}
              icon={chosen ? 'checkmark' : 'chevron-down'}
              label={chosen ?? choice.title}
              aria-label={`${choice.title}: ${chosen ?? 'any'}`}
              selected={Boolean(chosen)}
              onPress={() => openSheet(choice)}
              testID={`filter-${choice.filter}`}
            />
          );
        })}
        {isFiltered && (
          <Chip
            icon="close"
            label="Clear"
            aria-label="Clear filters"
            onPress={clearFilters}
            testID="filter-clear"
          />
        )}
      </ScrollView>
      {open && (
        <OptionSheet
          title={open.title}
          options={options[open.options].map((each) => ({
            ...each,
            label: open.labelOf(each.value),
          }))}
          chosen={filters[open.filter]}
          onChoose={choose}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
