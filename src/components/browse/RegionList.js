import PropTypes from 'prop-types';
import { useFilters } from '../../hooks/filters/useFilters.js';
import List from '../common/List';
import FindScreen from './FindScreen.js';

/** A screen of states, towns or counties. `header` gives way to typing; `tabs` stay. */
export default function RegionList({ regions, renderRegion, header, tabs, ...screenProps }) {
  const { filtersKey } = useFilters();
  return (
    <FindScreen
      items={regions}
      renderList={({ items, text, empty }) => (
        <List
          topKey={filtersKey + text}
          data={items}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => renderRegion(item)}
          ListHeaderComponent={tabs ?? (text === '' ? header : null)}
          ListEmptyComponent={empty}
          testID="browse-list"
        />
      )}
      {...screenProps}
    />
  );
}

RegionList.propTypes = {
  regions: PropTypes.array.isRequired,
  renderRegion: PropTypes.func.isRequired,
  header: PropTypes.element,
  tabs: PropTypes.element,
};
