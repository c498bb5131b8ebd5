import { partition } from 'es-toolkit/array/partition';
import { range } from 'es-toolkit/math/range';
import { contendersAmong } from '../namesakes.js';
import { isRegion, LEAST_PLACES_OF_KNOWN_REGION, regionsNamed } from '../phrases.js';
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
const MOST_NAMESAKES = 8;
const MOST_FALLBACKS = 2;
const MOST_QUESTIONS = 3;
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
  return { facets, free, isMany, isMeant: isMany || !isOne };
}

/**
 * What to offer where a question has no places: those around the town, those of a namesake that was
 * passed over, or the type alone, since few records give a style or theme. The title says which.
 */
function widened(question) {
  const types = question.facets.filter(({ kind }) => kind === 'type');
  const isNarrowed = types.length > 0 && types.length < question.facets.length;
  const passedOver = question.isSure || question.isAround ? question.namesakes : [];
  return [
    question.region?.kind === 'town' && !question.isAround && { ...question, isAround: true },
    ...passedOver
      .slice(0, MOST_FALLBACKS)
      .map((region) => ({ ...question, region, namesakes: [] })),
    question.region && isNarrowed && { ...question, facets: types },
  ].filter(Boolean);
}

// "Cape Cod houses" are on the cape sooner than in its style.
const isInArea = ({ region }) => region?.kind === 'area';
const likelierFirst = (a, b) => a.free.length - b.free.length || isInArea(b) - isInArea(a);

/**
 * The ways to read typed words as a topic, likeliest first. Each has its `facets`, the indexes of
 * `free` words that names must have, a `region` or `isNearMe`, and whether the set `isMeant` rather
 * than one place ("bridges in Brooklyn", not "Brooklyn Bridge"). A region comes with its
 * `namesakes`, which may take its place unless it `isSure`.
 */
export function topicQuestions(typed, phrases, position) {
  const last = withoutNearMe(typed).length - 1;
  const whole = readSubject(typed, phrases, 0, last);
  if (last < typed.length - 1) {
    const subject =
      whole ?? readSubject([...typed.slice(0, last + 1), 'places'], phrases, 0, last + 1);
    return subject ? [{ ...subject, isNearMe: true, isMeant: true }] : [];
  }

  const inRegions = (regions, first, end, link) => {
    const subject = regions.length > 0 && readSubject(typed, phrases, first, end);
    if (!subject) return [];
    const { meant, regions: contenders } = contendersAmong(regions, position);
    const region = meant ?? contenders[0];
    return {
      ...subject,
      region,
      namesakes: contenders.filter((each) => each !== region).slice(0, MOST_NAMESAKES),
      isSure: Boolean(meant),
      isMeant: subject.isMeant || WHERE_WORDS.has(link),
      isLinked: WHERE_WORDS.has(link),
      isAround: link === 'near' || link === 'around',
    };
  };
  const trailing = range(1, last + 1).flatMap((at) =>
    inRegions(regionsNamed(phrases, at, last), 0, at - 1, typed[at - 1]),
  );
  // A small town's name before a type is more often part of one place's: "Mount Vernon gardens".
  const [leading, doubtful] = partition(
    range(0, last).flatMap((at) => inRegions(regionsNamed(phrases, 0, at), at + 1, last)),
    ({ region }) => region.kind !== 'town' || region.count >= LEAST_PLACES_OF_KNOWN_REGION,
  );
  // "Mills in Madison" are never the mills that have Madison in their names.
  const namesWhere = trailing.some(({ isLinked }) => isLinked);
  const anywhere =
    whole && (whole.free.length > 0 ? !namesWhere : whole.facets.length > 0) ? [whole] : [];
  // An area has no list in Browse, so its name alone asks for its places.
  const areas = regionsNamed(phrases, 0, last).filter(({ kind }) => kind === 'area');
  const likeliest = [
    ...areas.map((region) => ({ facets: [], free: [], region, isMeant: false })),
    ...[...anywhere, ...trailing, ...leading].sort(likelierFirst),
    ...doubtful
      .filter(({ isMeant }) => isMeant)
      .map((question) => ({ ...question, isMeant: false })),
  ].slice(0, MOST_QUESTIONS);
  return likeliest[0]?.isMeant ? [...likeliest, ...widened(likeliest[0])] : likeliest;
}
