import { itemsOf } from '../place/placeText.js';
import { ERA_STARTS, ERAS } from './visitEras.js';
import { STYLES } from './visitStyles.js';

/** The first style that a place's record gives, in its words, or null with none. */
export const styleOf = ({ style }) => itemsOf(style)[0] ?? null;

/** The styles to choose from: the visit's own, its place's, and then the common ones. */
export function styleChoices(visit, place) {
  const own = [...new Set([visit.style, ...itemsOf(place?.style)])].filter(Boolean);
  const offered = new Set(own.map((style) => style.toLowerCase()));
  return [...own, ...STYLES.filter((style) => !offered.has(style.toLowerCase()))];
}

function firstYearOf(period) {
  if (/\bB\.?C/i.test(period)) return -Infinity;
  const years = period.match(/\b\d{3,4}(?!\d)/g);
  return years && Math.min(...years);
}

/** The era in which a place was built, or else in which its period of significance began. */
export function eraOf({ yearBuilt, period }) {
  const year = yearBuilt ?? firstYearOf(period ?? '');
  return year === null ? null : ERAS.findLast((era) => ERA_STARTS[era] <= year);
}
