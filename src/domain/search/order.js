import { distanceMeters } from '../../utils/geo.js';

export const MOST_RESULTS = 50;

// A place that lacks a word, or has it only as a guess, needs this score, and must be near the best.
const LEAST_SCORE = { close: 0.95, ifAbroad: 1.15 };
const CLOSE_MARGIN = 0.4;
const LAST_PLACE_FOR_LANDMARK = 5;

/** Those of the scored places that are worth showing. */
export function worthShowing(scored, { mayBeAbroad }) {
  const best = scored.reduce((most, { score }) => Math.max(most, score), 0);
  const least = Math.max(
    mayBeAbroad ? LEAST_SCORE.ifAbroad : LEAST_SCORE.close,
    best - CLOSE_MARGIN,
  );
  return scored.filter(
    ({ isPrefix, isExact, isNamed, score }) => isPrefix || isExact || (isNamed && score >= least),
  );
}

const byScore = (a, b) => b.score - a.score || a.place.id - b.place.id;

/** Among equally good matches, distance decides. Close matches stay in order of score. */
function groupOf({ isPrefix, isExact, isNearlyWhole, isInName }) {
  if (isPrefix) return 0;
  if (!isExact) return 4;
  if (isNearlyWhole) return 1;
  return isInName ? 2 : 3;
}

function inOrderOfDistance(scored, position) {
  for (const each of scored) {
    each.group = groupOf(each);
    const isMeasured = each.isExact && each.place.lat !== null;
    each.meters = isMeasured ? distanceMeters(position, each.place) : Number.MAX_VALUE;
  }
  return scored.sort((a, b) => a.group - b.group || a.meters - b.meters || byScore(a, b));
}

function withLandmarksLifted(ordered) {
  const isLifted = ({ isWhole, place }) => isWhole && place.isLandmark;
  const lifted = ordered.filter(isLifted).sort(byScore).slice(0, LAST_PLACE_FOR_LANDMARK);
  if (lifted.length === 0) return ordered;
  const others = ordered.filter((each) => !lifted.includes(each));
  const head = new Set([...lifted, ...others].slice(0, LAST_PLACE_FOR_LANDMARK));
  return [
    ...ordered.filter((each) => head.has(each)),
    ...ordered.filter((each) => !head.has(each)),
  ];
}

/**
 * Names that begin with the words come first, then the rest by score or, with a position, by
 * distance. A landmark whose whole name was typed is never below fifth.
 */
export function inOrder(scored, position) {
  return withLandmarksLifted(
    position
      ? inOrderOfDistance(scored, position)
      : scored.sort((a, b) => b.isPrefix - a.isPrefix || byScore(a, b)),
  );
}
