// A reply numbers its sections, and a report names them.
const sectionOf = ({ section, heading }) => section ?? heading;

const isDrawnFrom = (claim, fact) =>
  claim.kind !== 'fact' &&
  sectionOf(claim) === sectionOf(fact) &&
  claim.sourceIds.some((id) => fact.sourceIds.includes(id));

/**
 * What `judge` makes of each claim, less those that it gives null for. An inference or question that
 * follows a dropped fact and cites its source goes too: "Why did she refuse?" would tell it again.
 */
export function survivorsOf(claims, judge) {
  let droppedFact = null;
  return claims.flatMap((claim) => {
    if (droppedFact && isDrawnFrom(claim, droppedFact)) return [];
    const judged = judge(claim);
    droppedFact = !judged && claim.kind === 'fact' ? claim : null;
    return judged ?? [];
  });
}
