import MapPage from '../components/map/MapPage.js';
import { firstFrame } from '../domain/map/framing.js';

const FOCUS = { title: 'Map', frame: firstFrame() };

export default function MapScreen() {
  return <MapPage focus={FOCUS} isRoot />;
}
