import PropTypes from 'prop-types';
import NotFound from '../components/common/NotFound.js';
import Screen from '../components/common/Screen.js';
import MapPage from '../components/map/MapPage.js';
import { useMapFocus } from '../hooks/map/useMapFocus.js';

/** The map opened on a place, a position, a region, or one set of places. */
export default function MapFocusScreen({ route }) {
  const focus = useMapFocus(route.params);
  if (!focus) return <Screen title="Map" subtitle="Reading your list" />;
  if (focus.problem) return <NotFound title={focus.problem} />;
  return <MapPage key={JSON.stringify(focus.link)} focus={focus} />;
}

MapFocusScreen.propTypes = { route: PropTypes.shape({ params: PropTypes.object }).isRequired };
