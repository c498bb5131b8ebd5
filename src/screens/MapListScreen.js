import PropTypes from 'prop-types';
import { useMemo } from 'react';
import EmptyState from '../components/common/EmptyState.js';
import NotFound from '../components/common/NotFound.js';
import Screen from '../components/common/Screen.js';
import ExportButton from '../components/lists/ExportButton.js';
import PlaceList from '../components/place/PlaceList.js';
import { AREA_PARAMS, readArea, readParams } from '../domain/map/links.js';
import { addressLineOf, wayFrom } from '../domain/map/whereabouts.js';
import { useAreaList } from '../hooks/map/useAreaList.js';
import { useMapFocus } from '../hooks/map/useMapFocus.js';
import { usePosition } from '../hooks/nearby/usePosition.js';
import { countOf } from '../utils/format.js';

const TITLE = 'Places here';
// Rows with an address are tall, so few fill a screen.
const FIRST_ROWS = 7;

function AreaList({ area, focus }) {
  const { count, places, showMore, getAll } = useAreaList(area, focus.onlyIds);
  const { position } = usePosition();
  const title = focus.title ?? TITLE;
  return (
    <Screen
      title={title}
      titleLines={2}
      subtitle={`${countOf(count, 'place')}${count > 1 ? ', nearest the middle first' : ''}`}
      actions={count > 0 && <ExportButton title={title} getPlaces={getAll} color="onHeader" />}
      testID="map-list-screen"
    >
      <PlaceList
        places={places}
        detailFor={addressLineOf}
        valueFor={(place) => wayFrom(position, place)}
        initialNumToRender={FIRST_ROWS}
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

AreaList.propTypes = {
  area: PropTypes.object.isRequired,
  focus: PropTypes.shape({ title: PropTypes.string, onlyIds: PropTypes.array }).isRequired,
};

/** The places of an area of the map, or of one shared spot. A map of one set lists only that set. */
export default function MapListScreen({ route: { params } }) {
  const focus = useMapFocus(params, { isOptional: true });
  const link = useMemo(() => readParams(params, AREA_PARAMS), [params]);
  const area = useMemo(() => readArea(link), [link]);
  if (!focus) return <Screen title={TITLE} subtitle="Reading your list" />;
  const problem = link.problem ?? focus.problem ?? (!area && 'This link names no area of the map');
  return problem ? <NotFound title={problem} /> : <AreaList area={area} focus={focus} />;
}

MapListScreen.propTypes = { route: PropTypes.shape({ params: PropTypes.object }).isRequired };
