import { shapesAt } from '../../domain/map/onScreen.js';
import { useHighwayFinder } from '../ground/useGround.js';

/** A function that opens a card for the districts and the highway at a position, or closes the card. */
export function useGroundTap(map, places) {
  const findHighway = useHighwayFinder();
  return (position) => {
    const refNumbers = shapesAt(places.shapes, position).map(({ refNumber }) => refNumber);
    const road = findHighway(position, map.camera.zoom);
    map.choose(road || refNumbers.length > 0 ? { refNumbers, road } : null, position);
  };
}
