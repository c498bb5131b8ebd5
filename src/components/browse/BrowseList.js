import PropTypes from 'prop-types';
import { useNarrowedList } from '../../hooks/browse/useNarrowedList.js';
import Button from '../common/Button.js';
import EmptyState from '../common/EmptyState.js';
import List from '../common/List';
import Screen from '../common/Screen.js';
import SearchField from '../common/SearchField.js';
import ClearFiltersButton from '../filters/ClearFiltersButton.js';
import FilterBar from '../filters/FilterBar.js';

const LONGEST_WITHOUT_FIELD = 8;

function NothingFiltered() {
  return (
    <EmptyState icon="funnel-outline" title="No place here fits the filters">
      <ClearFiltersButton />
    </EmptyState>
  );
}

function NothingNamed({ onClear }) {
  return (
    <EmptyState icon="search-outline" title="Nothing in this list has that name">
      <Button label="Show the whole list" variant="outlined" onPress={onClear} />
    </EmptyState>
  );
}

NothingNamed.propTypes = { onClear: PropTypes.func.isRequired };

/** One level of the drill-down: a screen of named items that can be filtered and narrowed. */
export default function BrowseList({
  items,
  findLabel,
  keyOf,
  renderItem,
  header,
  ...screenProps
}) {
  const { text, setText, shownItems } = useNarrowedList(items);
  const hasField = items.length > LONGEST_WITHOUT_FIELD || text !== '';
  return (
    <Screen
      toolbar={
        hasField && (
          <SearchField
            label={findLabel}
            value={text}
            onChangeText={setText}
            testID="narrow-field"
          />
        )
      }
      {...screenProps}
    >
      <FilterBar />
      <List
        // A narrowed list starts again from its top.
        key={text}
        data={shownItems}
        keyExtractor={keyOf}
        renderItem={renderItem}
        ListHeaderComponent={text === '' ? header : null}
        ListEmptyComponent={
          items.length === 0 ? <NothingFiltered /> : <NothingNamed onClear={() => setText('')} />
        }
        testID="browse-list"
      />
    </Screen>
  );
}

BrowseList.propTypes = {
  items: PropTypes.arrayOf(PropTypes.shape({ name: PropTypes.string.isRequired })).isRequired,
  findLabel: PropTypes.string.isRequired,
  keyOf: PropTypes.func.isRequired,
  renderItem: PropTypes.func.isRequired,
  header: PropTypes.element,
};
