import { sortBy } from 'es-toolkit/array/sortBy';
import { shapesAt } from '../../domain/map/onScreen.js';
import { useHighwayFinder } from '../ground/useGround.js';

/** A function that opens a card for the districts and the routes at a position, or closes the card. */
export function useGroundTap(map, places) {
  const findHighway = useHighwayFinder();
  return (position) => {
    const refNumbers = shapesAt(places.shapes, position).map(({ refNumber }) => refNumber);
    const roads = sortBy(findHighway(position, map.camera.zoom), [
      ({ road }) => road !== map.focus.markedRoad?.road,
    ]);
    map.choose(roads.length + refNumbers.length > 0 ? { refNumbers, roads } : null, position);
  };
}
