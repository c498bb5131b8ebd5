import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { MAX_ZOOM, STREET_ZOOM } from '../../domain/map/settings.js';
import { boxOfCluster } from '../../services/register/map/area.js';
import { clusterHolds } from '../../services/register/map/chosen.js';
import { boxInView, fitBox, fitRegion, panBy, zoomAbout } from '../../domain/map/camera.js';
import { project, scaleAt } from '../../domain/map/mercator.js';
import { useCellKey, useMapSelection } from './useMapQueries.js';
import { usePlace } from '../place/usePlace.js';
import { useRegister } from '../common/useRegister.js';
import { useViewSize } from '../common/useViewSize.js';

const CLUSTER_PADDING = 64;
// Places less than about three metres apart share a spot, which no zoom would part.
const ONE_SPOT = 100;
const NEIGHBOURHOOD_ZOOM = 14;
// The card and the chips above it cover up to this much of the map's height.
const SHARE_UNDER_CARD = 0.4;

/** One map's camera and chosen place, and the ways to change them. `focus` is where it opens. */
export function useMapView(focus) {
  const navigation = useNavigation();
  const register = useRegister();
  const selection = useMapSelection();
  const { size, onLayout } = useViewSize();
  const [moved, moveTo] = useState(null);
  const [chosenNumber, choose] = useState(focus.refNumber ?? null);
  const chosen = usePlace(chosenNumber);
  const chosenKey = useCellKey(chosenNumber);
  const holdsChosen = (cluster) => clusterHolds(cluster, chosenKey);

  const camera = useMemo(
    () => size && (moved ?? fitRegion(focus.box, size, focus.maxZoom)),
    [size, moved, focus],
  );
  const box = useMemo(() => camera && boxInView(camera, size), [camera, size]);
  const openList = (listed) => navigation.push('MapList', { box: listed.join() });

  function choosePin({ refNumber, y }) {
    choose(refNumber);
    const covered = (y - camera.y) * scaleAt(camera.zoom) - size.height * (0.5 - SHARE_UNDER_CARD);
    if (covered > 0) moveTo(panBy(camera, 0, -covered));
  }

  function openCluster(cluster) {
    const members = boxOfCluster(register, cluster, selection);
    const isOneSpot = Math.max(members[2] - members[0], members[3] - members[1]) < ONE_SPOT;
    if (!holdsChosen(cluster)) choose(null);
    if (isOneSpot || camera.zoom >= MAX_ZOOM) return openList(members);
    const minZoom = Math.min(MAX_ZOOM, camera.zoom + 1);
    const maxZoom = camera.zoom < STREET_ZOOM - 1 ? STREET_ZOOM : MAX_ZOOM;
    moveTo(fitBox(members, size, { padding: CLUSTER_PADDING, minZoom, maxZoom }));
  }

  return {
    size,
    onLayout,
    camera,
    box,
    chosen,
    holdsChosen,
    choose,
    choosePin,
    moveTo,
    openCluster,
    listArea: () => openList(box),
    showRegion: (region) => moveTo(fitRegion(region, size)),
    showPosition: (position) =>
      moveTo({ ...project(position), zoom: Math.max(camera.zoom, NEIGHBOURHOOD_ZOOM) }),
    zoomBy: (change, point = { x: size.width / 2, y: size.height / 2 }) =>
      moveTo(zoomAbout(camera, change, point, size)),
  };
}
