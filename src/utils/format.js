import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const METERS_PER_FOOT = 0.3048;
export const FEET_PER_MILE = 5280;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const BYTES_PER_KB = 1000;

// Intl is slow to start on Hermes, and the app speaks only US English.
export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 place", "5,155 places". */
export const countOf = (count, noun, plural = `${noun}s`) =>
  `${formatCount(count)} ${count === 1 ? noun : plural}`;

/** An ISO date or instant as "October 15, 1966", in local time. */
export const formatDate = (iso) => format(parseISO(iso), 'MMMM d, yyyy');

export function formatDistance(meters) {
  const feet = meters / METERS_PER_FOOT;
  if (feet < 1000) return `${formatCount(Math.round(feet / 10) * 10)} ft`;
  const miles = feet / FEET_PER_MILE;
  return `${miles < 9.95 ? miles.toFixed(1) : formatCount(Math.round(miles))} mi`;
}

export const compassPoint = (degrees) => COMPASS_POINTS[Math.round(degrees / 45) % 8];

export function formatBytes(bytes) {
  const kilobytes = Math.ceil(bytes / BYTES_PER_KB);
  return kilobytes < BYTES_PER_KB
    ? `${kilobytes} KB`
    : `${(kilobytes / BYTES_PER_KB).toFixed(1)} MB`;
}
