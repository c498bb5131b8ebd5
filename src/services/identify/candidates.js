import { degreesBetween } from '../../utils/geo.js';
import { placesWithin } from '../register/within.js';

const REACH_METERS = 500;
const HALF_CONE_DEGREES = 35;
const MOST_CANDIDATES = 8;

/** The places near enough to be identified from a position, nearest first. */
export const placesInReach = (register, position) => placesWithin(register, position, REACH_METERS);

/** The nearest of those places that lie ahead of the camera. */
export const candidatesAhead = (places, heading) =>
  places
    .filter(({ bearing }) => Math.abs(degreesBetween(heading, bearing)) <= HALF_CONE_DEGREES)
    .slice(0, MOST_CANDIDATES);
