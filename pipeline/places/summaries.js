import { isWikipedia } from '../../src/domain/place/wikipedia.js';

// Plain text made from an article keeps marks such as "[citation needed]", and a footnote's page: ":5".
const EDITORS_MARKS =
  / ?\[(?:[a-z]+ needed|[a-z ]+\?|update|dead link|(?:note |nb? )?\d+)\]|(?:(?<=[.,]) ?\[[a-z]\]|(?<=\S)\[[a-c]\])(?= |$)|(?<=[.,]) :(?:Part )?\d+(?:(?:[-–]|, ?)\d+)*/gi;
const BROKEN_LINK = /\[\[|\[(?=[^[\]]*\]\])|\]\]/g;
const PRONUNCIATION = / \/[^\s/]*[ˈˌː][^/]{0,40}\//g;
// One position comes three or four times over, in different notations.
const REPEATED_POSITION =
  /(?<=[EW]) \/ [\d.]+°[NS] [\d.]+°[EW] \/ [-\d.]+; -?\d+\.\d+(?: \([-−\d., ]+\))?/g;
const STRAY_SPACE = / (?=[,;)])|(?<=\w) (?=\. \p{Lu})/gu;

const BRACKETS = / ?\((?:[^()]|\([^()]*\))*\)/g;
// A pronunciation, a bare link or nothing at all, none of which can be read aloud.
const UNREADABLE =
  /[ˈˌː]|^ ?\((?:pronounced|https?:|listen\)|[ ,;]*\)|(?:[a-z]+-)+[A-Z]{2,}(?:-[a-z]+)+\))/;

const withoutMarkup = (text) =>
  text
    .replace(EDITORS_MARKS, '')
    .replace(BROKEN_LINK, '')
    .replace(BRACKETS, (aside) => (UNREADABLE.test(aside) ? '' : aside))
    .replace(PRONUNCIATION, '')
    .replace(REPEATED_POSITION, '')
    .replace(STRAY_SPACE, '');

/** A row of summaries.csv as a place's `summary`. Its link says whom to credit. */
export function toSummary({ text, link }) {
  if (!isWikipedia(link)) return { text, url: link, source: 'other', page: null };
  return { text: withoutMarkup(text), url: link, source: 'wikipedia', page: null };
}

/** What `gather` took from a nomination, as a place's `summary`. */
export const fromOpening = (opening) => ({ ...opening, source: 'nomination' });
