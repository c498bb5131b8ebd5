import { recordPageUrl } from '../../src/domain/place/recordLinks.js';
import { NominationError } from '../../src/services/archives/nominations/NominationError.js';
import { request } from '../../src/services/device/gateway.js';
import { labelledValues, shownText } from './labelledValues.js';

const NUMBER_LABEL = 'national register information system id';
const PERIOD = /\d+(?: ?(?:AD|BC))?(?: ?- ?\d+(?: ?(?:AD|BC))?)?/g;
const SAYS_NO_RECORD =
  /^no (?:such )?(?:asset|record)(?: found)?\.?$|\b(?:asset|record) (?:was )?not found/im;
const UNUSED_NUMBER = '99999999';

/** Every note. "Note: Location: restricted" reads as an empty note and then a field. */
function notesIn(fields) {
  return fields.flatMap(({ key, values }, index) => {
    if (!/^notes?$/.test(key)) return [];
    const next = fields[index + 1];
    return values.length === 0 && next ? `${next.label}: ${next.values.join('; ')}` : values;
  });
}

/**
 * A record page as `{ architects, styles, periods, address }`, or null unless it shows the number
 * asked for: NPGallery answers with a page for any number at all.
 */
export function readRecordPage(html, refNumber) {
  const fields = labelledValues(html);
  const valuesOf = (label) => fields.find(({ key }) => key === label)?.values ?? [];
  if (valuesOf(NUMBER_LABEL)[0] !== refNumber) return null;
  return {
    architects: valuesOf('architects'),
    styles: valuesOf('architectural styles'),
    periods: valuesOf('periods of significance').flatMap((value) => value.match(PERIOD) ?? []),
    address: notesIn(fields).join('; '),
  };
}

async function fetchPage(refNumber) {
  const reply = await request(recordPageUrl({ refNumber }));
  if (reply.status === 404) return null;
  if (!reply.ok) throw new NominationError('unavailable');
  const html = reply.text();
  return {
    record: readRecordPage(html, refNumber),
    text: shownText(html).replaceAll(refNumber, ''),
  };
}

/** Whether a page is the one that an unused number gets, at a time when records are being served. */
async function isBlankPage({ text }, { recordedNumber, pause }) {
  if (!recordedNumber) return false;
  await pause();
  if ((await fetchPage(UNUSED_NUMBER))?.text !== text) return false;
  await pause();
  return Boolean((await fetchPage(recordedNumber))?.record);
}

/**
 * Rejects, with a `kind`, where the answer is no proof that there is no record: an outage or a
 * firewall answers with status 200 too. `run` has a `recordedNumber` known to have one, and `pause()`.
 */
export async function fetchRecord({ refNumber }, run = {}) {
  const page = await fetchPage(refNumber);
  if (page?.record) return page.record;
  if (!page || refNumber === UNUSED_NUMBER) return null;
  if (SAYS_NO_RECORD.test(page.text) || (await isBlankPage(page, run))) return null;
  throw new NominationError('unavailable');
}
