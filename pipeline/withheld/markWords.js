import { distance } from 'fastest-levenshtein';
import { foldText } from '../../src/utils/fold.js';

export const MARK = '#';
export const WHERE = '(?:ad+r(?:es+)?|location|locational|whereabouts)';

const OFTEN_MISSPELT = ['restricted', 'confidential'];
const MOST_SLIPS = 2;
const PLAIN = `${WHERE}?re ?s ?tr(?:ict\\w*)?|with+[eo]lds?|with held|redacted|undisclosed|sensitive(?! to)|suppressed|non ?public|(?:official|internal|staff|agency) use only|(?:per|under) arpa|nhpa(?: \\w+)? 304|304 of(?: the)? nhpa`;
const LINKS =
  '(?: (?:be|to|for|from|on|made|make|been|intended|approved|available|given|general))*';
const PUBLISHING =
  'publication|publish\\w*|publici[sz]ed?|disclos\\w+|distribut\\w+|disseminat\\w+|releas\\w+|reveal\\w*|divulged?|shared?|display|publicly \\w+|(?:the )?public(?= use| view| record| information|$)';
const REFUSED = `(?:do not (?:map|show)|(?:(?:do|does|may|must) )?(?:not|no|never|cannot|exempt)${LINKS}(?: public)? (?!publicly (?:accessible|owned))(?:${PUBLISHING}))`;
// These have everyday senses too, as in "Secret Pass Road" and "protected from the wind".
const DOUBTFUL =
  '(?:secret|protected|unpublished|unlisted|omitted|classified|private|hidden|concealed|obscured|masked)';
const SAID_OF_WHEREABOUTS = `${DOUBTFUL}(?<=\\b${WHERE}(?: (?:\\w+ ){0,5}(?:is|are|been|kept|remains))?(?: \\w+ly)? \\w+)(?! (?:from|by) (?:an?|the) (?!public|state|national))`;

const MARKS = new RegExp(`\\b(?:${PLAIN}|${REFUSED}|${SAID_OF_WHEREABOUTS})\\b`, 'g');
const DENIED_MARK = /\b(?:no|not|non|never|no longer) #|# (?:none|no|false)$/g;
const DOUBTFUL_ALONE = new RegExp(
  `^\\W*(?:site )?${DOUBTFUL}\\W*$|\\b(?:secret|protected)\\W*$`,
  'i',
);

// Spares the rest of this file nearly every cell.
const MAY_HOLD_MARK =
  /r\w*[ct]\w*d\b|restr|confi|publi|sensitiv|suppress|disclos|with|redact|\b(?:ad+r|locat|wherea|not?\b|never|cannot|exempt|only|arpa|nhpa)/i;

const isMisspeltMark = (word) =>
  !word.startsWith('un') && OFTEN_MISSPELT.some((mark) => distance(word, mark) <= MOST_SLIPS);

/** Folded text with each way of saying "restricted" as one sign, less those that are denied. */
export const withMarks = (text) =>
  foldText(text)
    .replace(MARKS, MARK)
    .replace(/[a-z]{8,}/g, (word) => (isMisspeltMark(word) ? MARK : word))
    .replace(DENIED_MARK, '');

export const holdsMark = (text) => MAY_HOLD_MARK.test(text) && withMarks(text).includes(MARK);

/** Where a place's whereabouts belong, a doubtful word needs nothing to be said of. */
export const standsInForPlace = (cell) =>
  cell !== '' && (holdsMark(cell) || DOUBTFUL_ALONE.test(cell));

const FILLER = `(?:the|this|is|site|info|information|data|access|use|and|${WHERE}|#)`;
const ONLY_A_MARK = new RegExp(`^(?:${FILLER} )*#(?: ${FILLER})*$`);

export const isOnlyMark = (text) => ONLY_A_MARK.test(withMarks(text));
