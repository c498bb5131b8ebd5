import { isRegion, LEAST_PLACES_OF_KNOWN_REGION, regionsNamed } from '../phrases.js';
import { STATE_NAMES } from '../../../data/states.js';
import { wordSet } from '../../../utils/wordTables.js';

const ASKING_WORDS = wordSet(`
  the and of in at near around on by for to a an all any list show find me best top famous notable
  historic historical old oldest designed built architect architects architecture style styles era
  history heritage related see visit what are there county area downtown listed register`);
const PLACE_WORDS = wordSet('place site building structure landmark work');
const PLACES_WORDS = wordSet(
  'places sites buildings structures landmarks works designs things attractions sights properties',
);
const WHERE_WORDS = wordSet('in near around');
const NEAR_ME = /(?:^| )(?:(?:near|around|close to|by) (?:me|here)|nearby|near by)$/;
const MOST_REGIONS = 3;
const MOST_QUESTIONS = 4;
const MOST_FREE_WORDS = 3;

/** The typed words without a closing "near me". */
export function withoutNearMe(typed) {
  const nearMe = NEAR_ME.exec(typed.join(' '));
  return nearMe ? typed.slice(0, -nearMe[0].trim().split(' ').length) : typed;
}

/** Reads the words from `first` to `last` as topics (`facets`) and `free` words; null if they are none. */
function readSubject(typed, phrases, first, last) {
  const facets = [];
  const free = [];
  let [isMany, isOne] = [false, false];
  for (let at = first; at <= last; at += 1) {
    const [facet] = phrases
      .filter((phrase) => phrase.first === at && phrase.last <= last && !isRegion(phrase))
      .sort((a, b) => b.last - a.last || (b.kind === 'type') - (a.kind === 'type'));
    const word = typed[at];
    if (PLACES_WORDS.has(word) && !(facet?.last > at)) isMany = true;
    else if (facet) {
      facets.push(facet);
      if (facet.isPlural || (facet.kind === 'type' && typed[facet.last].endsWith('s')))
        isMany = true;
      else if (facet.kind === 'type') isOne = true;
      at = facet.last;
    } else if (PLACE_WORDS.has(word)) isOne = true;
    else if (!ASKING_WORDS.has(word)) free.push(at);
  }
  const isSubject = free.length === 0 ? facets.length > 0 || isMany : isMany;
  const types = facets.filter(({ kind }) => kind === 'type');
  if (
    !isSubject ||
    (types.length > 1 && isOne && !types.at(-1).isPlural) ||
    free.length > MOST_FREE_WORDS
  )
    return null;
  return { facets, free, isMeant: isMany || !isOne };
}

/**
 * What to offer where a question has no places: those around the town, or the type alone, since few
 * records give a style or theme. The title says which set it is.
 */
function widened(question) {
  const types = question.facets.filter(({ kind }) => kind === 'type');
  const isNarrowed = types.length > 0 && types.length < question.facets.length;
  return [
    question.region?.kind === 'town' && !question.isAround && { ...question, isAround: true },
    question.region && isNarrowed && { ...question, facets: types },
  ].filter(Boolean);
}

/**
 * The ways to read typed words as a topic, likeliest first. Each has its `facets`, the indexes of
 * `free` words that names must have, a `region` or `isNearMe`, and whether the set `isMeant` rather
 * than one place ("bridges in Brooklyn", not "Brooklyn Bridge").
 */
export function topicQuestions(typed, phrases) {
  const last = withoutNearMe(typed).length - 1;
  const whole = readSubject(typed, phrases, 0, last);
  if (last < typed.length - 1) {
    const subject =
      whole ?? readSubject([...typed.slice(0, last + 1), 'places'], phrases, 0, last + 1);
    return subject ? [{ ...subject, isNearMe: true, isMeant: true }] : [];
  }

  const questions = [];
  const add = (regions, first, end, link) => {
    const subject = regions.length > 0 && readSubject(typed, phrases, first, end);
    for (const region of subject ? regions.slice(0, MOST_REGIONS) : []) {
      const isMeant = subject.isMeant || WHERE_WORDS.has(link);
      questions.push({
        ...subject,
        region,
        isMeant,
        isAround: link === 'near' || link === 'around',
      });
    }
  };
  for (let at = 1; at <= last; at += 1)
    add(regionsNamed(phrases, at, last), 0, at - 1, typed[at - 1]);
  for (let at = last - 1; at >= 0; at -= 1) {
    // "Carnegie libraries" are not those of the town of Carnegie.
    const isKnown = ({ kind, count }) => kind !== 'town' || count >= LEAST_PLACES_OF_KNOWN_REGION;
    add(regionsNamed(phrases, 0, at).filter(isKnown), at + 1, last);
  }
  if (whole && whole.facets.length + whole.free.length > 0) {
    if (whole.free.length === 0) questions.unshift(whole);
    else questions.push(whole);
  }
  const likeliest = questions
    .sort((a, b) => a.free.length - b.free.length)
    .slice(0, MOST_QUESTIONS);
  return likeliest[0]?.isMeant ? [...likeliest, ...widened(likeliest[0])] : likeliest;
}

const capitalized = (text) => text[0].toUpperCase() + text.slice(1);
const lowered = (title) => title[0].toLowerCase() + title.slice(1);

/** "Maine", "Portland, Maine" or "Cape Cod". */
export const regionTitle = ({ kind, title, stateCode }) =>
  kind === 'town' || kind === 'county' ? `${title}, ${STATE_NAMES[stateCode]}` : title;

/** "Greek Revival churches in Alabama", "Houses by Frank Lloyd Wright near you". */
export function topicTitle(typed, { facets, free, region, isAround, isNearMe }) {
  const titlesOf = (kind) => facets.filter((each) => each.kind === kind).map(({ title }) => title);
  const [themes, types, architects] = ['theme', 'type', 'architect'].map(titlesOf);
  const before = [...titlesOf('style'), ...free.map((at) => capitalized(typed[at]))];
  const things = types.length > 0 ? types.map(lowered).join(' and ') : 'places';
  const isThemeAlone = themes.length > 0 && facets.length === themes.length && free.length === 0;
  const subject = isThemeAlone
    ? themes.join(', ')
    : [themes.length > 0 && `${themes.join(', ')}:`, ...before, things].filter(Boolean).join(' ');
  return [
    capitalized(subject),
    architects.length > 0 && `by ${architects.join(' and ')}`,
    region && `${isAround ? 'near' : 'in'} ${regionTitle(region)}`,
    isNearMe && 'near you',
  ]
    .filter(Boolean)
    .join(' ');
}
