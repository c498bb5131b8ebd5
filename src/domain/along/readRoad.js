import { STATE_NAMES } from '../../data/states.js';
import { foldText } from '../../utils/fold.js';
import { wordSet } from '../../utils/wordTables.js';
import { ROUTE_66 } from './roads.js';

const NICKNAMES = [
  [/\b(pacific coast (highway|hwy)|pch)\b/, 'ca 1'],
  [/\bloneliest (road|highway)( in america)?\b/, 'us 50 nevada'],
  [/\bmother road\b/, 'route 66'],
];

const ROAD_WORDS = wordSet('route rte rt highway hwy road freeway fwy');
const SYSTEM_WORDS = new Map(
  Object.entries({
    i: 'I',
    ih: 'I',
    interstate: 'I',
    us: 'US',
    state: 'state',
    sr: 'state',
    sh: 'state',
  }),
);
// Michigan's and Kansas's routes go by one letter: M-22, K-96.
const ROUTE_LETTERS = new Map([
  ['m', 'MI'],
  ['k', 'KS'],
]);
const VARIANTS = new Map(
  Object.entries({
    alt: 'Alt',
    alternate: 'Alt',
    bus: 'Bus',
    business: 'Bus',
    byp: 'Byp',
    bypass: 'Byp',
  }),
);
const FILLERS = wordSet(`
  along on in through across the old historic places sites stops trip drive usa
  northbound southbound eastbound westbound`);
const DIRECTIONS = wordSet('north south east west');

const NUMBER = /^(\d{1,4}[a-z]?|[ah]\d[a-z]?)$/;
const STATES = Object.entries(STATE_NAMES).map(([code, name]) => ({ code, name: foldText(name) }));

/** The codes of the states that some words name, or begin to name. */
function statesNamed(words) {
  const text = words.join(' ');
  const whole = STATES.find(({ code, name }) => text === name || text === code.toLowerCase());
  return (whole ? [whole] : STATES.filter(({ name }) => name.startsWith(text))).map(
    ({ code }) => code,
  );
}

function wordsOf(text) {
  const folded = NICKNAMES.reduce((each, [name, road]) => each.replace(name, road), foldText(text));
  return folded
    .replace(/\bu s\b/, 'us')
    .replace(/ in$/, ' indiana')
    .replace(/\b(i|us|sr|rte?|hwy|route|highway)(?=\d)/, '$1 ')
    .split(' ');
}

/**
 * The road that a text names, as `{ number, system, variant, stateCodes }`, or null if it says
 * anything else. `system` is 'I', 'US', 'state', or null for a bare "route 9" or "highway 1".
 */
export function readRoad(text) {
  const words = wordsOf(text);
  const at = words.findIndex((word) => NUMBER.test(word));
  // A text that starts with a plain number is an address.
  if (at < 0 || /^\d/.test(words[0])) return null;
  const [number, before] = [words[at], words[at - 1] ?? ''];

  const prefixed = ROUTE_LETTERS.get(before) ?? before.toUpperCase();
  const hasStatePrefix = Object.hasOwn(STATE_NAMES, prefixed);
  const others = words.filter((_, index) => index !== at && !(hasStatePrefix && index === at - 1));
  const first = (table) => others.map((word) => table.get(word)).find(Boolean) ?? null;
  const rest = others.filter(
    (word) => ![ROAD_WORDS, SYSTEM_WORDS, VARIANTS, FILLERS].some((known) => known.has(word)),
  );

  // "US 1 north" names no state, though North Carolina begins so.
  const named = DIRECTIONS.has(rest[0]) && rest.length === 1 ? [] : rest;
  const stateCodes = named.length > 0 ? statesNamed(named) : null;
  const system = first(SYSTEM_WORDS) ?? (hasStatePrefix ? 'state' : null);
  const followsState = stateCodes && named.at(-1) === before;
  const isRoad =
    system || followsState || others.some((word) => ROAD_WORDS.has(word)) || /^[a-z]/.test(number);
  if (!isRoad || stateCodes?.length === 0) return null;
  return {
    number,
    system,
    variant: first(VARIANTS),
    stateCodes: hasStatePrefix ? [prefixed] : stateCodes,
  };
}

const SYSTEM_ORDER = ['Route', 'US', 'I', 'state'];

function systemOf(road) {
  const [prefix] = road.split(' ');
  return SYSTEM_ORDER.includes(prefix) ? prefix : 'state';
}

/** Of the roads with a number, those that `readRoad`'s answer means, the likeliest first. */
export function roadsMeant(roads, { system, variant, stateCodes }) {
  const meant = roads.filter(
    ({ road, stateCode }) =>
      (!stateCodes || stateCodes.includes(stateCode)) &&
      (road.split(' ')[2] ?? null) === variant &&
      (!system || systemOf(road) === system || (system === 'US' && road === ROUTE_66)),
  );
  const historic = meant.filter(({ road }) => road === ROUTE_66);
  const place = ({ road }) => SYSTEM_ORDER.indexOf(systemOf(road));
  return historic.length > 0 ? historic : meant.sort((a, b) => place(a) - place(b));
}
