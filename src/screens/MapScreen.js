import { useState } from 'react';
import MapPage from '../components/map/MapPage.js';
import { firstFrame } from '../domain/map/framing.js';
import { usePositionStore } from '../store/positionStore.js';

export default function MapScreen() {
  const [focus] = useState(() => ({
    title: 'Map',
    frame: firstFrame(usePositionStore.getState().position),
  }));
  return <MapPage focus={focus} isRoot />;
}
