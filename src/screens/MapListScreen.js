import PropTypes from 'prop-types';
import { useMemo } from 'react';
import EmptyState from '../components/common/EmptyState.js';
import NotFound from '../components/common/NotFound.js';
import Screen from '../components/common/Screen.js';
import PlaceList from '../components/place/PlaceList.js';
import { useCountInBox, usePlacesInBox } from '../hooks/map/useMapQueries.js';
import { countOf } from '../utils/format.js';

function parseBox(text = '') {
  if (!/^-?\d{1,12}(,-?\d{1,12}){3}$/.test(text)) return null;
  const box = text.split(',').map(Number);
  return box[0] <= box[2] && box[1] <= box[3] ? box : null;
}

function AreaList({ box }) {
  const count = useCountInBox(box);
  const { places, showMore } = usePlacesInBox(box);
  return (
    <Screen title="Places here" subtitle={countOf(count, 'place')} testID="map-list-screen">
      <PlaceList
        places={places}
        onEndReached={showMore}
        ListEmptyComponent={
          <EmptyState
            icon="map-outline"
            title="No listed place in this area"
            detail="Go back and zoom out, or change the filters and layers."
          />
        }
      />
    </Screen>
  );
}

AreaList.propTypes = { box: PropTypes.arrayOf(PropTypes.number).isRequired };

/** The places of an area of the map, or of one shared spot, with landmarks first. */
export default function MapListScreen({ route }) {
  const text = route.params?.box;
  const box = useMemo(() => parseBox(text), [text]);
  return box ? <AreaList box={box} /> : <NotFound title="This link names no area of the map" />;
}

MapListScreen.propTypes = { route: PropTypes.shape({ params: PropTypes.object }).isRequired };
