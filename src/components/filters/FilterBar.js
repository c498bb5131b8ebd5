import PropTypes from 'prop-types';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { KINDS } from '../../data/kinds.js';
import { useFilterOptions, useFilters } from '../../hooks/filters/useFilters.js';
import { styles } from '../../styles/FilterBar_styles.js';
import ToolChip from '../common/ToolChip.js';
import ChipStrip from './ChipStrip.js';
import FilterSheet from './FilterSheet.js';

const CHOICES = [
  { field: 'kind', title: 'Kind', options: 'kinds', labelOf: (kind) => KINDS[kind].plural },
  { field: 'style', title: 'Style', options: 'styles', labelOf: (style) => style },
];

/**
 * The chips that narrow Browse, Search and the map. A filter with no data behind it is left out.
 *
 * `tally(filters, field)` gives the places that the list in view would hold with other filters, or
 * rows of `{ [field], count }`. It is asked when a sheet opens; without it, a sheet shows no counts.
 */
export default function FilterBar({ tally }) {
  const { filters, isFiltered, visitedIds, changeFilters, clearFilters } = useFilters();
  const options = useFilterOptions();
  const [open, setOpen] = useState(null);
  const hidesVisited = Boolean(filters.hiddenIds);

  function openSheet(choice) {
    Keyboard.dismiss();
    setOpen(choice);
  }

  const chips = [
    options.landmarks.length > 0 && {
      name: 'landmarks',
      role: 'checkbox',
      icon: filters.landmarksOnly ? 'star' : 'star-outline',
      label: 'Landmarks',
      selected: filters.landmarksOnly,
      onPress: () => changeFilters({ landmarksOnly: !filters.landmarksOnly }),
    },
    (hidesVisited || visitedIds.size > 0) && {
      name: 'not-visited',
      role: 'checkbox',
      icon: hidesVisited ? 'checkmark' : 'footsteps-outline',
      label: 'Not visited',
      selected: hidesVisited,
      onPress: () => changeFilters({ notVisited: !hidesVisited }),
    },
    ...CHOICES.filter((choice) => options[choice.options].length > 0).map((choice) => {
      const chosen = filters[choice.field] && choice.labelOf(filters[choice.field]);
      return {
        name: choice.field,
        icon: chosen ? 'checkmark' : 'chevron-down',
        label: chosen ?? choice.title,
        'aria-label': `${choice.title}: ${chosen ?? 'any'}`,
        selected: Boolean(chosen),
        onPress: () => openSheet(choice),
      };
    }),
  ];

  return (
    <View style={styles.bar}>
      <ChipStrip chips={chips.filter(Boolean)} />
      {isFiltered && (
        <View style={styles.clear}>
          <ToolChip
            icon="close"
            label="Clear"
            aria-label="Clear filters"
            onPress={clearFilters}
            testID="filter-clear"
          />
        </View>
      )}
      {open && <FilterSheet choice={open} tally={tally} onClose={() => setOpen(null)} />}
    </View>
  );
}

FilterBar.propTypes = { tally: PropTypes.func };
