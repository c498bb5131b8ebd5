import { ERA_STARTS, ERAS } from './visitEras.js';
import { OTHER_STYLE, STYLE_ALIASES } from './visitStyles.js';
import { foldText } from '../../utils/fold.js';
import { itemsOf } from '../place/placeText.js';

const asWords = (text) => ` ${foldText(text)} `;

/** The longest phrase wins, so that "Spanish Colonial Revival" is not read as "Colonial". */
function listedStyle(recordedStyle) {
  const recorded = asWords(recordedStyle);
  const matches = Object.entries(STYLE_ALIASES)
    .flatMap(([style, aliases]) => [style, ...aliases].map((phrase) => ({ style, phrase })))
    .filter(({ phrase }) => recorded.includes(asWords(phrase)));
  return matches.sort((a, b) => b.phrase.length - a.phrase.length)[0]?.style;
}

/** The first of a place's recorded styles that is on the passport's list, or null with none. */
export function styleOf({ style }) {
  return style ? (itemsOf(style).map(listedStyle).find(Boolean) ?? OTHER_STYLE) : null;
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
