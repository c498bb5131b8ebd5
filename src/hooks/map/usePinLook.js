import { useVisitedIds } from '../passport/useVisitedIds.js';

/** A function that says, in plain values, how a place's pin looks on the map of `focus`. */
export function usePinLook({ numbers }) {
  const visitedIds = useVisitedIds();
  return ({ refNumber, name, kind, isLandmark }) => ({
    refNumber,
    name,
    kind,
    isLandmark,
    number: numbers?.get(refNumber),
    isVisited: visitedIds.has(refNumber),
  });
}
