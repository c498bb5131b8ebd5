// A loss is a visit or list that an import replaced or left out: its `kind`, the whole `copy`, and
// the names of the parts that were `lost`, which is null if all of it was.
import { countOf, formatDate } from '../../utils/format.js';
import { partOfStop } from '../lists/listEdits.js';
import { isAmong } from './history.js';
import { CHOICES } from './marks.js';
import { partOfTakeaway, takeawaysOf } from './takeaways.js';

const MOST_NAMED = 3;

function namingFirst(texts, noun) {
  const rest = texts.length - MOST_NAMED;
  const named = texts.slice(0, MOST_NAMED).map((text) => `The ${noun} “${text}”`);
  return rest > 0 ? [...named, countOf(rest, `more ${noun}`)] : named;
}

function describeChoice(visit, choice) {
  if (choice === 'day') return `The date ${formatDate(visit.day)}`;
  return visit[choice] ? `The ${choice} ${visit[choice]}` : `The blank ${choice}`;
}

function visitParts(visit, lost) {
  if (!lost) return ['The whole visit', ...namingFirst(takeawaysOf(visit), 'takeaway')];
  const isLost = isAmong(lost);
  const takeaways = takeawaysOf(visit).filter((text) => isLost(partOfTakeaway(text)));
  return [
    ...namingFirst(takeaways, 'takeaway'),
    ...CHOICES.filter(isLost).map((choice) => describeChoice(visit, choice)),
  ];
}

function listParts({ name, stops }, lost) {
  if (!lost) return [`The whole list, with ${countOf(stops.length, 'place')}`];
  const isLost = isAmong(lost);
  const places = stops.filter((stop) => isLost(partOfStop(stop))).map(({ placeName }) => placeName);
  return [
    ...namingFirst(places, 'place'),
    ...(isLost('name') ? [`The name “${name}”`] : []),
    ...(isLost('order') ? ['The order of its places'] : []),
  ];
}

/** A loss with its `title`, and its `parts` in words. */
export function described(loss) {
  const { kind, copy, lost } = loss;
  return kind === 'lists'
    ? { ...loss, title: copy.name, parts: listParts(copy, lost) }
    : {
        ...loss,
        title: `${copy.placeName}, ${formatDate(copy.day)}`,
        parts: visitParts(copy, lost),
      };
}

/** `{ visits, lists, total }`. */
export function countLosses(losses) {
  const { length: lists } = losses.filter(({ kind }) => kind === 'lists');
  return { visits: losses.length - lists, lists, total: losses.length };
}

/** "2 visits and 1 list were restored." */
export function describeLosses({ visits, lists, total }, outcome) {
  const counted = [visits && countOf(visits, 'visit'), lists && countOf(lists, 'list')];
  return `${counted.filter(Boolean).join(' and ')} ${total === 1 ? 'was' : 'were'} ${outcome}.`;
}
