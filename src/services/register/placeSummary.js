import { inflateSync, strFromU8 } from 'fflate';

const SUMMARY = `
  SELECT deflatedText, source, page, dictionary, url
  FROM SummaryOfPlace, SummaryDictionary WHERE id = ?`;

/**
 * A place's bundled summary as `{ text, url, source, page }`, or null. The `source` is 'wikipedia',
 * 'nomination' or 'other', which is the maintainer's own and may have no `url`.
 */
export function summaryOf(register, refNumber) {
  const row = register.get(SUMMARY, [refNumber]);
  if (!row) return null;
  const { deflatedText, dictionary, url, source, page } = row;
  return { text: strFromU8(inflateSync(deflatedText, { dictionary })), url, source, page };
}
