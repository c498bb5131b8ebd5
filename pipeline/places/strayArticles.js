import { STATE_NAMES } from '../../src/data/states.js';
import { firstSentence } from '../../src/domain/place/firstSentence.js';
import { isWikipedia } from '../../src/domain/place/wikipedia.js';
import { groupBy } from '../collections.js';

// A place's title on Wikipedia may lead to a work or a suburb that was named after it, or to a list.
const OTHER_SUBJECTS = [
  /^[^.]* is an? \d{4} (?:[\w-]+ )*(?:film|novel) (?:about|based|by|directed|starring)\b/,
  /^This is a list of /,
  /^(?!.*\bHistoric\b).*\bpopulation (?:of [^.]{1,40} )?was \d{2,3},\d{3} at the \d{4} census/s,
];
const IN_TOWN_AND_STATE = new RegExp(
  String.raw`\bin (?:[A-Z][\w.'-]*,? )+(?<=, )(?:${Object.values(STATE_NAMES).join('|')})\b(?! County)`,
);

// Ships move, and an article knows their latest berth.
const isInOtherState = ({ place, text }) =>
  place.kind !== 'ship' &&
  place.stateCode !== 'DC' &&
  !text.includes(STATE_NAMES[place.stateCode]) &&
  IN_TOWN_AND_STATE.test(firstSentence(text));

const namesLocality = ({ place, text }) =>
  [place.city, place.county].some((name) => name && text.includes(name));

/**
 * Of summaries as `{ place, text, link }`, those from a Wikipedia article about something else. Each
 * is mapped to 'namesake' if that is another place of the same name, or else to 'otherSubject'.
 */
export function findStrayArticles(summaries) {
  const articles = summaries.filter(({ link }) => isWikipedia(link));
  const sharing = groupBy(articles, ({ link }) => link);
  const belongsToAnother = (article) =>
    !namesLocality(article) &&
    sharing
      .get(article.link)
      .some((other) => other.place.name === article.place.name && namesLocality(other));

  return new Map(
    articles.flatMap((article) => {
      if (isInOtherState(article) || belongsToAnother(article)) return [[article, 'namesake']];
      const isOther = OTHER_SUBJECTS.some((subject) => subject.test(article.text));
      return isOther ? [[article, 'otherSubject']] : [];
    }),
  );
}
