import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useNarrowedList } from '../../hooks/browse/useNarrowedList.js';
import Button from '../common/Button.js';
import EmptyState from '../common/EmptyState.js';
import Screen from '../common/Screen.js';
import SearchField from '../common/SearchField.js';
import FilterBar from '../filters/FilterBar.js';
import NothingFiltered from '../filters/NothingFiltered.js';

const LONGEST_WITHOUT_FIELD = 8;

/**
 * A screen of named items, with the filters and a field that narrows them or hands on to Search.
 * `renderList({ items, text, empty })` draws what is left, or `empty` when nothing is.
 */
export default function FindScreen({
  items,
  tally,
  findLabel,
  findsTowns,
  renderList,
  ...screenProps
}) {
  const navigation = useNavigation();
  const { text, setText, shownItems, narrow } = useNarrowedList(items, { findsTowns });
  const hasField = items.length > LONGEST_WITHOUT_FIELD || text !== '';
  const search = () =>
    navigation.navigate('Tabs', { screen: 'Search', params: { q: text.trim() } }, { pop: true });

  const empty =
    items.length === 0 ? (
      <NothingFiltered />
    ) : (
      <EmptyState icon="search-outline" title="Nothing in this list has that name">
        <Button label="Search the whole atlas" onPress={search} testID="search-instead" />
        <Button label="Show the whole list" variant="plain" onPress={() => setText('')} />
      </EmptyState>
    );
  return (
    <Screen
      toolbar={
        hasField && (
          <SearchField
            label={findLabel}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => shownItems.length === 0 && search()}
            testID="narrow-field"
          />
        )
      }
      {...screenProps}
    >
      <FilterBar tally={(filters, field) => tally(filters, field, narrow)} />
      {renderList({ items: shownItems, text, empty })}
    </Screen>
  );
}

FindScreen.propTypes = {
  items: PropTypes.arrayOf(PropTypes.shape({ name: PropTypes.string.isRequired })).isRequired,
  tally: PropTypes.func.isRequired,
  findLabel: PropTypes.string.isRequired,
  findsTowns: PropTypes.bool,
  renderList: PropTypes.func.isRequired,
};
