import { SUMMARY_COLUMNS, toSummary } from '../places.js';
import { SQUARED_DISTANCE, toPoint, UNITS_PER_METER } from '../points.js';
import { firstOf, matching, passing } from './candidates.js';
import { phrasesAmong } from './phrases.js';
import { readQuery } from './readQuery.js';
import { allOf, anyOf, FIELD, termExpression } from '../../../domain/search/indexTerms.js';
import { QUALITY } from '../../../domain/search/meanings.js';
import { MOST_RESULTS } from '../../../domain/search/order.js';
import { isRegion } from '../../../domain/search/phrases.js';
import { topicQuestions } from '../../../domain/search/topics/question.js';
import { topicTitle } from '../../../domain/search/topics/title.js';
import { typedWords } from '../../../domain/search/typedText.js';
import { storedWords } from '../../../domain/search/words.js';
import { STATE_NAMES } from '../../../data/states.js';

// Fewer than this with some word in their names are namesakes, not a topic.
const LEAST_BY_FREE_WORDS = 3;
const FREE_WORD_FIELDS = [FIELD.name, FIELD.architect];
const AROUND_METERS = 50000;
const MOST_OTHERS = 2;

const inStates = (codes) => anyOf(codes.map((code) => FIELD.other + code.toLowerCase()));
const withWords = (field, text) => allOf(storedWords(text).map((word) => field + word));
const EVERYWHERE = inStates(Object.keys(STATE_NAMES));

const isAmong = (column) => `Place.${column} IN (SELECT value FROM json_each(?))`;

function isAround(region) {
  const reach = Math.max(AROUND_METERS, region.reachMeters) * UNITS_PER_METER;
  return {
    sql: `(SELECT ${SQUARED_DISTANCE} FROM PlacePoint WHERE pointRank = Place.rank) <= ?`,
    params: [...toPoint(region), reach ** 2],
  };
}

/** A region as an FTS `expression` that finds its places, and a `condition` that keeps only them. */
function scopeOf(question) {
  const { region } = question;
  if (!region) return {};
  if (question.isAround && region.lat !== null) return { condition: isAround(region) };

  const members = region.members ? JSON.parse(region.members) : [region.title];
  if (region.kind === 'state' || !region.stateCode) {
    const codes = region.stateCode ? [region.stateCode] : members;
    return {
      expression: inStates(codes),
      condition: { sql: isAmong('stateCode'), params: [JSON.stringify(codes)] },
    };
  }
  const [column, field] = region.kind === 'town' ? ['city', FIELD.other] : ['county', FIELD.county];
  return {
    expression: anyOf(members.map((name) => withWords(field, name))),
    condition: {
      sql: `Place.stateCode = ? AND ${isAmong(column)}`,
      params: [region.stateCode, JSON.stringify(members)],
    },
  };
}

function setOf(query, question) {
  const { expression, condition } = scopeOf(question);
  const parts = [
    ...question.facets.map(({ members }) => `(${members})`),
    ...question.free.map((at) =>
      termExpression({ ...query.terms[at], starts: [] }, FREE_WORD_FIELDS, QUALITY.variant),
    ),
    ...(expression ? [expression] : []),
  ];
  if (parts.includes(null)) return null;
  return { ...matching(parts.length > 0 ? allOf(parts) : EVERYWHERE), condition };
}

function countOf(register, set, filters) {
  const { sql, params } = passing(set, filters);
  return register.get(`SELECT count(*) AS count ${sql}`, params).count;
}

/** The size of a whole type or region, which may be too large to count at a keystroke. */
function countedAtBuild({ facets, free, region, isAround }) {
  if (free.length > 0 || isAround) return null;
  if (region) return facets.length === 0 ? region.count : null;
  return facets.length === 1 && facets[0].kind === 'type' ? facets[0].count : null;
}

/** The nearest of a set. Filters apply afterwards, so that they narrow what was in view. */
function nearestOf(register, set, position) {
  const entries = firstOf(register, set, MOST_RESULTS, { position });
  return { sql: 'SELECT value AS entry FROM json_each(?)', params: [JSON.stringify(entries)] };
}

/** A question's `{ question, whole, total }` in each region of its name that has any, best first. */
function answersTo(register, query, asked) {
  // What lies around a town is found by measuring every place of the topic, which is slow.
  const { namesakes = [] } = asked.isAround ? {} : asked;
  const answers = [asked.region, ...namesakes]
    .map((region) => {
      const question = { ...asked, region };
      const whole = setOf(query, question);
      const total = whole ? (countedAtBuild(question) ?? countOf(register, whole)) : 0;
      return { question, whole, total };
    })
    .filter(({ total }) => total >= (asked.free.length > 0 ? LEAST_BY_FREE_WORDS : 1));
  if (!asked.isSure) return answers.sort((a, b) => b.total - a.total);
  return answers[0]?.question.region === asked.region ? answers : [];
}

/** The typed words with a region's state as its code, so that they can mean no namesake. */
const withState = (typed, { kind, first, last, stateCode }) => [
  ...typed.slice(0, kind === 'state' ? first : last + 1),
  stateCode.toLowerCase(),
  ...typed.slice(last + 1),
];

function toTopic(register, typed, { question, whole, total }, { position, filters }) {
  const isNearMe = Boolean(question.isNearMe && position);
  const set = isNearMe ? nearestOf(register, whole, position) : whole;
  return {
    title: topicTitle(typed, { ...question, isNearMe }),
    text: typed.join(' '),
    set,
    count: isNearMe || filters ? countOf(register, set, filters) : total,
    isMeant: question.isMeant,
    isPlaced: Boolean(question.isLinked && question.isMany),
    needsPosition: Boolean(question.isNearMe && !position),
    isNearMe,
  };
}

/**
 * The topic that a query asks for, as `{ title, text, set, count, isMeant, isNearMe }`, or null.
 * It `isPlaced` if the words ask for many "in" or "near" a region. Its `others` are the same topic
 * in other towns or counties of that name.
 */
export function findTopic(register, query, options) {
  const { typed, phrases } = query;
  for (const question of topicQuestions(typed, phrases, options.position)) {
    const [best, ...rest] = answersTo(register, query, question);
    if (!best) continue;
    const others = rest
      .filter((answer) => answer.question.region.stateCode)
      .slice(0, question.isMeant ? MOST_OTHERS : 0)
      .map((answer) => ({
        ...toTopic(register, typed, answer, options),
        text: withState(typed, answer.question.region).join(' '),
      }));
    return { ...toTopic(register, typed, best, options), others };
  }
  return null;
}

/**
 * Every place of the topic that a text asks for, best known first: `{ title, places, isNearMe }`.
 * Null if the text is no topic. `near` is the user's position, for "near me".
 */
export function topicPlaces(register, text, { near, filters } = {}) {
  const typed = typedWords(text);
  const topic =
    typed.length > 0 && findTopic(register, readQuery(register, typed), { position: near });
  if (!topic) return null;
  const { sql, params } = passing(topic.set, filters, { readsPlace: true });
  const places = register.all(`SELECT ${SUMMARY_COLUMNS} ${sql} ORDER BY entry`, params);
  return { title: topic.title, places: places.map(toSummary), isNearMe: topic.isNearMe };
}

/** Those of the texts that name a topic which this register has. */
export const knownTopics = (register, texts) =>
  texts.filter((text) => {
    const typed = typedWords(text);
    return phrasesAmong(register, typed).some(
      (phrase) => !isRegion(phrase) && phrase.first === 0 && phrase.last === typed.length - 1,
    );
  });
