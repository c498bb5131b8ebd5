import PropTypes from 'prop-types';
import SortablePlaceList from '../place/SortablePlaceList.js';
import FindScreen from './FindScreen.js';

/**
 * A screen for a set of places, as `useFilteredPlaces` gives it. `renderActions(places)` adds
 * controls beside Export, and is given the same places: those in view.
 */
export default function PlacesScreen({ title, set, detailFor, renderActions, ...screenProps }) {
  return (
    <FindScreen
      title={title}
      findLabel="Find a place"
      items={set.places}
      tally={set.tally}
      renderList={({ items, text, empty }) => (
        <SortablePlaceList
          title={title}
          places={items}
          detailFor={detailFor}
          actions={renderActions?.(items)}
          topKey={text}
          ListEmptyComponent={empty}
          testID="browse-list"
        />
      )}
      {...screenProps}
    />
  );
}

PlacesScreen.propTypes = {
  title: PropTypes.string.isRequired,
  set: PropTypes.shape({
    places: PropTypes.array.isRequired,
    tally: PropTypes.func.isRequired,
  }).isRequired,
  detailFor: PropTypes.func,
  renderActions: PropTypes.func,
};
