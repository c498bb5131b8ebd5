import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';

const LONGEST_WITHOUT_HEADINGS = 4;
const LONGEST_PARAGRAPH = 3;

/** A report's citations by id, each with its `number`. */
export const numberCitations = ({ citations }) =>
  new Map(citations.map((citation, index) => [citation.id, { ...citation, number: index + 1 }]));

/** The citations that a claim rests on, in the order of their numbers. */
export const citationsOf = ({ sourceIds }, citations) =>
  [...citations.values()].filter(({ id }) => sourceIds.includes(id));

/** A report's `{ heading, claims }`. A view of a few sentences is one section with no heading. */
export function sectionsOf({ claims }) {
  if (claims.length <= LONGEST_WITHOUT_HEADINGS) return [{ heading: null, claims }];
  return Object.entries(groupBy(claims, ({ heading }) => heading)).map(([heading, some]) => ({
    heading,
    claims: some,
  }));
}

const inEvenParts = (claims) =>
  chunk(claims, Math.ceil(claims.length / Math.ceil(claims.length / LONGEST_PARAGRAPH)));

/** A section as lists of claims. Facts and inferences run on together; questions stand apart. */
export function paragraphsOf(claims) {
  const runs = [];
  claims.forEach((claim, index) => {
    const previous = claims[index - 1];
    const runsOn = previous && (previous.kind === 'question') === (claim.kind === 'question');
    if (runsOn) runs.at(-1).push(claim);
    else runs.push([claim]);
  });
  return runs.flatMap(inEvenParts);
}
