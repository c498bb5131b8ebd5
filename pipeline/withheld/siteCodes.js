import { withoutCrossReferences } from '../places/crossReferences.js';

const SITE_CODES = [
  // State, county and number: "14SA402", "14-Sa-0402", "CA-SAL-402", but not "1 and 2" or "5th 12".
  /\b(?:0?\d{1,2}[- ]?|[A-Z]{2}[- ])(?!(?:and|or|to|of|by|no|th)\b)[A-Za-z]{2,3}[- ]?\d{1,6}\b/g,
  // A survey's initials and a number too long for most roads: "LA 12345", "ME 021.02".
  /\b[A-Z]{2,5}[- ]?\d{3,}(?:\.\d+)?\b/g,
  // Any other scheme of three parts or more: "U:9:14", "50-80-14-1234".
  /\b[A-Z\d]{1,4}(?:[-:][A-Z\d]{1,4})+[-:]\d+\b/g,
];

const inOneSpelling = (code) =>
  code
    .toUpperCase()
    .replace(/(?<!\d)0+(?=\d)/g, '')
    .replace(/(?<!\d)\W|\W(?!\d)/g, '')
    .replace(/\W/g, '-');

/** The archeologists' site numbers in a text, each in one spelling. */
export const siteCodesIn = (text) =>
  /\d/.test(text) ? SITE_CODES.flatMap((form) => text.match(form) ?? []).map(inOneSpelling) : [];

/** Those that a row gives as its own. */
export const siteCodesOf = ({ name, otherNames = '' }) =>
  siteCodesIn(`${name}; ${withoutCrossReferences(otherNames)}`);

export const withoutSiteCodes = (text) =>
  SITE_CODES.reduce((rest, form) => rest.replace(form, ''), text).trim();
