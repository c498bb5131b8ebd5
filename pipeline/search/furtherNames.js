import { articleIn } from '../../src/domain/place/wikipedia.js';
import { foldText } from '../../src/utils/fold.js';
import { countEach } from '../collections.js';
import { PARK_UNIT } from './fame.js';

// "Swan House (Atlanta)", "Fort Jefferson, Florida"
const QUALIFIER = /_\(.*|,_.*/;
const LIST = /^(List|National Register)\b/;
// An article that so many places share is about their town or their group.
const MOST_SHARING = 3;

const NAME = String.raw`"?[A-Z][\w'’.-]*(?: (?:[A-Z\d][\w'’.-]*|of|the|de|del|and|on|at|&))*(?<! (?:of|the|de|del|and|on|at|&))"?`;
const ALIASES = new RegExp(
  String.raw`\b(?:known|called|nicknamed|referred to)(?: \w+ly)?(?: as)?(?: the)? (${NAME})(?:,? or (?:the )?(${NAME}))?`,
  'g',
);
// Only what comes before a summary's first verb is sure to speak of the place itself.
const SUBJECT = /^.{0,250}?(?= (?:is|was|are|were) )/;
// "Hemingway, Ernest, House"
const PERSONS_PLACE = /^([^,]+), [^,]+(?:, [JS]r\.)?, ([^,(]+)$/;

function titleOf(url) {
  const path = articleIn(url);
  if (!path) return null;
  const title = new URLSearchParams(`title=${path.replace(/[&+]/g, encodeURIComponent)}`).get(
    'title',
  );
  return title.replace(QUALIFIER, '').replaceAll('_', ' ');
}

const aliasesIn = (summary) =>
  [...(SUBJECT.exec(summary?.text ?? '')?.[0] ?? '').matchAll(ALIASES)]
    .flatMap(([, ...names]) => names.filter(Boolean))
    .map((name) => name.replaceAll('"', ''));

const articlesOf = ({ detailsUrl, summary }) =>
  [...new Set([detailsUrl, summary?.url])].filter(Boolean);

/** Gives `place => names`: the titles of its Wikipedia sources, and what its summary says it is called. */
export function learnFurtherNames(places) {
  const sharing = countEach(places.flatMap(articlesOf));
  return (place) => {
    const titles = articlesOf(place)
      .filter((url) => sharing.get(url) <= MOST_SHARING)
      .map(titleOf);
    return [...titles, ...aliasesIn(place.summary)].filter(
      (name) =>
        name && name !== place.name && !LIST.test(name) && foldText(name) !== foldText(place.city),
    );
  };
}

/** What a famous place is called for short: "Hemingway House", or a park without its designation. */
export const shortNameOf = ({ name, listedName }) =>
  PARK_UNIT.test(name)
    ? name.split(PARK_UNIT)[0]
    : PERSONS_PLACE.exec(listedName ?? '')
        ?.slice(1)
        .join(' ');
