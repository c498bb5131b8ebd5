import { distance } from 'fastest-levenshtein';
import { foldText } from '../../src/utils/fold.js';
import { anyOf } from './vocabulary.js';

export const MARK = '#';
export const WHERE = '(?:ad+r(?:es+)?|location|locational|whereabouts)';

const OFTEN_MISSPELT = ['restricted', 'confidential'];
const MOST_SLIPS = 2;
const PLAIN = anyOf([
  `${WHERE}?re ?s ?tr(?:ict\\w*)?`,
  'with+[eo]lds?|with held|redacted|embargoed|undisclosed|suppressed|non ?public',
  '(?<!(?:environmental|ecological)ly )sensitive(?! to\\b)',
  '(?:official|internal|staff|agency) use only|fouo',
  // The laws under which a location is withheld.
  '(?:per|under) arpa|nhpa(?: \\w+)? 304|304 of(?: the)? nhpa|from foia',
]);

const PUBLISHING = anyOf([
  '(?:publicat|publish|publici[sz]|disclos|distribut|disseminat|releas|reveal|divulg)\\w*',
  'shared?|display',
  'publicly (?!accessible|owned)\\w+',
  '(?:the )?public(?= use| view| record| information| map|$)',
]);
const NOT = '(?:(?:do|does|may|must) )?(?:not|no|never|cannot|exempt|ke(?:ep|pt) (?:off|from))';
const LINKS = '(?: (?:be|to|for|from|on|made|make|been|intended|approved|available|given))*';
const REFUSED = anyOf([
  `${NOT}${LINKS}(?: public| general)? ${PUBLISHING}`,
  `${PUBLISHING}(?: is)? (?:prohibited|forbidden|not permitted|not allowed)`,
  'do not (?:map|show)',
]);

// These have everyday senses too, as in "Secret Pass Road" and "hidden by trees".
const DOUBTFUL =
  '(?:secret|protected|unpublished|unlisted|omitted|classified|private|hidden|concealed|obscured|masked)';
const AFTER_WHEREABOUTS = `(?<=\\b${WHERE}(?: (?:\\w+ ){0,5}(?:is|are|been|remains)(?: \\w+){0,3}| kept| \\w+ly)? \\w+)`;
const BEFORE_REASON =
  '(?=$| (?:to|for|under|per|at|because|due|by (?:law|arpa|request)|from (?:the )?public)\\b)';

const MARKS = new RegExp(
  `\\b${anyOf([PLAIN, REFUSED, DOUBTFUL + AFTER_WHEREABOUTS + BEFORE_REASON])}\\b`,
  'g',
);
const DENIED_MARK = /\b(?:no|not|non|never|no longer) #|# (?:none|no|false)$/g;
const DOUBTFUL_ALONE = new RegExp(
  `^\\W*(?:site )?${DOUBTFUL}\\W*$|\\b(?:secret|protected)\\W*$`,
  'i',
);

// Spares the rest of this file nearly every cell.
const MAY_HOLD_MARK =
  /r\w*[ct]\w*d\b|restr|confi|publi|sensitiv|suppress|disclos|with|redact|\b(?:ad+r|locat|wherea|not?\b|never|cannot|exempt|only|arpa|nhpa|fo[iu]|prohib|forbid)/i;

const isMisspeltMark = (word) =>
  !word.startsWith('un') && OFTEN_MISSPELT.some((mark) => distance(word, mark) <= MOST_SLIPS);

/** Folded text with each way of saying "restricted" as one sign, less those that are denied. */
export const withMarks = (text) =>
  foldText(text)
    .replace(MARKS, MARK)
    .replace(/[a-z]{8,}/g, (word) => (isMisspeltMark(word) ? MARK : word))
    .replace(DENIED_MARK, '');

export const holdsMark = (text) =>
  text !== '' && MAY_HOLD_MARK.test(text) && withMarks(text).includes(MARK);

/** Where a place's whereabouts belong, a doubtful word needs nothing to be said of. */
export const standsInForPlace = (cell) => holdsMark(cell) || DOUBTFUL_ALONE.test(cell);

const FILLER = `(?:the|this|is|site|info|information|data|access|use|and|${WHERE}|#)`;
const ONLY_A_MARK = new RegExp(`^(?:${FILLER} )*#(?: ${FILLER})*$`);

export const isOnlyMark = (text) => ONLY_A_MARK.test(withMarks(text));
