import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { boxHolds, boxInView, pointAt, positionAt, zoomAbout } from '../../domain/map/camera.js';
import { boxInSight, boxOfPositions, middleOfOpening } from '../../domain/map/framing.js';
import { areaLink } from '../../domain/map/links.js';
import { project } from '../../domain/map/mercator.js';
import { MAX_ZOOM, STREET_ZOOM } from '../../domain/map/settings.js';
import { boxOfCluster } from '../../services/register/map/area.js';
import { useRegister } from '../common/useRegister.js';
import { useChoice } from './useChoice.js';
import { useMapCamera } from './useMapCamera.js';
import { useMapSelection } from './useMapQueries.js';

const CLUSTER_PADDING = 40;
// Places less than about three metres apart share a spot, which no zoom would part.
const ONE_SPOT = 100;
const NEIGHBOURHOOD_ZOOM = 14;

/**
 * One map's camera and card, and the ways to change them. It opens on `focus`. `screen` is the view
 * that is drawn, and `sight` the box of it that the controls leave, which is what gets counted.
 */
export function useMapView(focus) {
  const navigation = useNavigation();
  const register = useRegister();
  const [showsOthers, setShowsOthers] = useState(false);
  const [hasJumped, setHasJumped] = useState(false);
  const selection = useMapSelection(showsOthers ? undefined : focus.onlyIds);
  const { show, hold, ...lens } = useMapCamera(focus.frame);
  const { setChoice, ...choice } = useChoice(focus.refNumber, selection);
  const { camera, size, opening, moveTo } = lens;

  const alsoId = choice.isLeftOut ? choice.chosen.refNumber : null;
  const screen = useMemo(
    () => camera && { ...selection, alsoId, box: boxInView(camera, size), zoom: camera.zoom },
    [selection, alsoId, camera, size],
  );

  const sight = useMemo(() => camera && boxInSight(camera, size, opening), [camera, size, opening]);

  /** The point that the user is looking at: the chosen place or marked spot, if that is in sight. */
  function pointOfInterest() {
    const subject = choice.chosen ?? focus.spot;
    const position = subject && project(subject);
    return position && boxHolds(sight, position)
      ? pointAt(camera, position, size)
      : middleOfOpening(opening);
  }

  const openList = (area) =>
    navigation.push('MapList', { ...(selection.onlyIds && focus.link), ...areaLink(area) });

  function jumpTo(frame) {
    setChoice({});
    setHasJumped(true);
    show(frame);
  }

  /** Opens a card for `{ refNumbers, roads }`, found at `position`. With nothing, closes the card. */
  function choose(found, position) {
    setChoice(found);
    hold(found && position);
  }

  function openCluster(cluster) {
    const box = boxOfCluster(register, cluster, selection);
    const isOneSpot = Math.max(box[2] - box[0], box[3] - box[1]) < ONE_SPOT;
    if (isOneSpot || camera.zoom >= MAX_ZOOM) return openList({ box });
    if (!choice.holdsChosen(cluster)) setChoice({});
    const minZoom = Math.min(MAX_ZOOM, camera.zoom + 1);
    const maxZoom = camera.zoom < STREET_ZOOM - 1 ? STREET_ZOOM : MAX_ZOOM;
    show({ box, padding: CLUSTER_PADDING, minZoom, maxZoom });
  }

  return {
    ...lens,
    ...choice,
    focus,
    // A set's name is true wherever the map goes, but a place's or a town's is not.
    title: hasJumped && !focus.onlyIds ? 'Map' : focus.title,
    selection,
    screen,
    sight,
    showsOthers,
    setShowsOthers,
    choose,
    choosePin: (pin) => choose({ refNumbers: [pin.refNumber] }, pin),
    openCluster,
    jumpTo,
    showPosition: (position) =>
      jumpTo({
        box: boxOfPositions([project(position)]),
        maxZoom: Math.max(camera.zoom, NEIGHBOURHOOD_ZOOM),
      }),
    listArea: () =>
      openList({ ...screen, sight, middle: positionAt(camera, pointOfInterest(), size) }),
    zoomBy: (change, point = pointOfInterest()) => moveTo(zoomAbout(camera, change, point, size)),
  };
}
