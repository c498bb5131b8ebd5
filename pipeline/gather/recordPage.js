import { parse } from 'node-html-parser';
import { recordPageUrl } from '../../src/domain/place/recordLinks.js';
import { NominationError } from '../../src/services/archives/nominations/NominationError.js';
import { request } from '../../src/services/device/gateway.js';
import { foldText } from '../../src/utils/fold.js';
import { toList, toText } from '../source/cells.js';

const NUMBER_LABEL = 'national register information system id';
const LABELLED = /^(\p{Lu}[\p{L} ()/]{2,50}?) ?:(.*)$/u;
const PERIOD = /\d+(?: ?(?:AD|BC))?(?: ?- ?\d+(?: ?(?:AD|BC))?)?/g;
const NOT_SHOWN = ['SCRIPT', 'STYLE', 'HEAD'];

function textsIn(node) {
  if (node.childNodes.length === 0) return node.rawText.split(/[\r\n]/);
  return NOT_SHOWN.includes(node.tagName) ? [] : node.childNodes.flatMap(textsIn);
}

/** The page's markup is not documented, so a value is whatever text lies between two labels. */
function valuesByLabel(html) {
  const text = textsIn(parse(html)).map(toText).filter(Boolean).join('\n');
  const found = new Map();
  let [label, values] = ['', []];
  for (const line of text.replaceAll('\n:', ':').split('\n')) {
    const [, nextLabel, value = line] = line.match(LABELLED) ?? [];
    if (nextLabel) {
      if (!found.has(label)) found.set(label, values);
      [label, values] = [foldText(nextLabel), []];
    }
    values.push(...toList(value));
  }
  return found;
}

/**
 * A record page as `{ architects, styles, periods, address }`, or null unless it shows the number
 * asked for: NPGallery answers with a page for any number at all.
 */
export function readRecordPage(html, refNumber) {
  const found = valuesByLabel(html);
  const valuesOf = (label) => found.get(label) ?? [];
  if (valuesOf(NUMBER_LABEL)[0] !== refNumber) return null;
  return {
    architects: valuesOf('architects'),
    styles: valuesOf('architectural styles'),
    periods: valuesOf('periods of significance').flatMap((value) => value.match(PERIOD) ?? []),
    address: valuesOf('note').join('; '),
  };
}

/** Rejects, with a `kind`, where the answer is no proof that there is no record. */
export async function fetchRecord({ refNumber }) {
  const reply = await request(recordPageUrl({ refNumber }));
  if (reply.status === 404) return null;
  if (!reply.ok) throw new NominationError('unavailable');
  const html = reply.text();
  const record = readRecordPage(html, refNumber);
  // A firewall's "please wait" comes with status 200 too.
  if (!record && !/NPGallery|National Register/.test(html)) throw new NominationError('blocked');
  return record;
}
