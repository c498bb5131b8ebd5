import { decodeHTMLStrict } from 'entities';
import { foldText } from '../../src/utils/fold.js';
import { memoize } from '../collections.js';
import { InputError } from '../InputError.js';

const REF_NUMBER_DIGITS = 8;
const PLAIN_REF_NUMBER = /^[1-9]?\d{8}$/;
const NO_VALUE = /^(?:null|#?n\/a|nan|-+)$/i;
const YES = new Set(['true', 't', 'yes', 'y', 'x', '1', '-1', '1.0', 'wahr', 'vrai', 'verdadero']);
const NO = new Set(['false', 'f', 'no', 'n', '', '0', '0.0', 'falsch', 'faux', 'falso']);

const NEEDS_CLEANING = /[^ -~]|[&<]|^ | $| {2}/;
// Only the tags of formatted text, so that "<unnamed> Mill" stays whole.
const BLOCK_TAG = /<\/?(?:br|p|div)(?: [^<>]*=[^<>]*)? ?\/?>/gi;
const INLINE_TAG = /<\/?(?:a|b|i|u|em|strong|span|font|su[bp])(?: [^<>]*=[^<>]*)?>/gi;
const NO_ITEMS = Object.freeze([]);

const cleaned = (text) =>
  decodeHTMLStrict(text)
    .replace(BLOCK_TAG, ' ')
    .replace(INLINE_TAG, '')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** A cell as one trimmed line with its HTML entities decoded and its tags removed. An empty cell gives ''. */
export function toText(cell) {
  if (cell === null || cell === undefined || cell === '') return '';
  const raw = cell instanceof Date ? cell.toISOString() : String(cell);
  const text = NEEDS_CLEANING.test(raw) ? cleaned(raw) : raw;
  return NO_VALUE.test(text) ? '' : text;
}

/** Spreadsheets drop leading zeros, or keep them by writing '00000006 or ="00000006". */
export function toRefNumber(cell) {
  if (typeof cell === 'string' && PLAIN_REF_NUMBER.test(cell)) return cell;
  const [, digits] =
    toText(cell).match(/^['="]*(\d{1,9}|\d{1,3}(?:[,. ]\d{3})+)(?:\.0+)?"?$/) ?? [];
  if (!digits) throw new InputError(`"${toText(cell)}" is not a reference number`);
  return String(Number(digits.replace(/\D/g, ''))).padStart(REF_NUMBER_DIGITS, '0');
}

export const saysYes = (cell) => YES.has(String(cell).trim().toLowerCase());

/** Refuses to guess: reading an unknown value as "no" could publish a withheld site. */
export function toFlag(cell) {
  const text = String(cell ?? '').trim();
  if (saysYes(text)) return true;
  if (NO.has(text.toLowerCase())) return false;
  throw new InputError(`"${text}" is neither yes nor no. Use TRUE or FALSE`);
}

/** The items of a list such as "ART; COMMERCE", each once. */
export function toList(cell) {
  const text = toText(cell);
  return text ? [...new Set(text.split(';').map(toText))].filter(Boolean) : NO_ITEMS;
}

export function toYear(cell) {
  const text = toText(cell);
  if (!text) return null;
  if (/^\d{3,4}$/.test(Number(text))) return Number(text);
  const [, year] = text.replace(/^(\d)[,. ](\d{3})\b/, '$1$2').match(/^\D*(\d{3,4})(?!\d)/) ?? [];
  if (!year) throw new InputError(`"${text}" is not a year`);
  return Number(year);
}

/** The address as an https link, or null where it is anything else. */
export function toLink(cell) {
  const text = toText(cell).replace(/^http:/i, 'https:');
  const url = text && URL.canParse(text) && new URL(text);
  return url?.protocol === 'https:' && !url.username && !url.password ? url.href : null;
}

/** A link that credits a source. Other text here is a lost credit, or the end of the cell before. */
export function toSourceLink(cell) {
  const text = toText(cell);
  if (!text || URL.canParse(text)) return toLink(text);
  throw new InputError(
    `"${text}" is not a link. Start it with https://, and quote any cell that holds the separator`,
  );
}

export const toKeyword = memoize((cell) => foldText(toText(cell)));
