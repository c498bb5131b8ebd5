import { MOST_FAME } from '../../src/domain/search/indexTerms.js';
import { countEach } from '../collections.js';

const QUALIFIED = /_\(|_%28|,_|%2C_/;
export const PARK_UNIT =
  /\bNational (?:Monument|Memorial|Battlefield|Military Park|Historic(?:al)? (?:Site|Park))\b/;

/**
 * Gives `place => fame`: how well known it is likely to be, from 0 to MOST_FAME. The register began
 * in 1966 with that day's landmarks and the national parks' historic places, which need no
 * designation. Of several namesakes, Wikipedia gives the best known the plain title.
 */
export function learnFame(places) {
  const namesakes = countEach(places.map(({ name }) => name));
  return ({ id, name, isLandmark, detailsUrl, summary }) => {
    const isOriginal = id.startsWith('66');
    const isParkUnit = PARK_UNIT.test(name) || (isOriginal && !isLandmark);
    const standing = isParkUnit ? 5 : Number(isLandmark) * (isOriginal ? 5 : 4);
    const article = summary?.url ?? detailsUrl;
    const isPrimary = Boolean(article) && namesakes.get(name) > 1 && !QUALIFIED.test(article);
    return Math.min(MOST_FAME, standing + Boolean(article) + isPrimary);
  };
}
