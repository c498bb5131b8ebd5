import PropTypes from 'prop-types';
import NotFound from '../components/common/NotFound.js';
import MapPage from '../components/map/MapPage.js';
import { useMapFocus } from '../hooks/map/useMapQueries.js';

/** The map opened on a place, a town or a state. */
export default function MapFocusScreen({ route }) {
  const focus = useMapFocus(route.params ?? {});
  if (focus.problem) return <NotFound title={focus.problem} />;
  return <MapPage key={focus.box.join()} focus={focus} />;
}

MapFocusScreen.propTypes = { route: PropTypes.shape({ params: PropTypes.object }).isRequired };
