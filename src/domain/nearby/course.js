import { bearingDegrees, distanceMeters } from '../../utils/geo.js';

// Fixes wander, so a shorter step than this, or a slower one, is not travel.
const SHORTEST_STEP_METERS = 50;
const SLOWEST_STEP_MS = 120_000;

/**
 * Returns `withCourse(position, now)` for a run of fixes. Where the device gives no direction of
 * travel, it is the direction of the last real step.
 */
export function trackCourse() {
  let start = null;
  return function withCourse(position, now) {
    const isRecent = start && now - start.at <= SLOWEST_STEP_MS;
    const doubt = isRecent && (start.accuracyMeters ?? 0) + (position.accuracyMeters ?? 0);
    const hasMoved =
      isRecent && distanceMeters(start, position) >= Math.max(SHORTEST_STEP_METERS, doubt);
    const course =
      position.course ??
      (hasMoved ? bearingDegrees(start, position) : isRecent ? start.course : null);
    if (hasMoved || !isRecent) start = { ...position, course, at: now };
    return { ...position, course };
  };
}
