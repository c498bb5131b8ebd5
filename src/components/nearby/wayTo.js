import { compassPoint, formatDistance } from '../../utils/format.js';

/** "350 ft NE". */
export const wayTo = ({ meters, bearing }) => `${formatDistance(meters)} ${compassPoint(bearing)}`;
