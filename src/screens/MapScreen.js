import MapPage from '../components/map/MapPage.js';
import { MAINLAND_BOX } from '../domain/map/camera.js';

const WHOLE_COUNTRY = { title: 'Map', box: MAINLAND_BOX };

export default function MapScreen() {
  return <MapPage focus={WHOLE_COUNTRY} isRoot />;
}
