import { withoutCrossReferences } from '../places/crossReferences.js';

// State, county and number, however they are written: "14SA402", "14-Sa-0402", "14 SA 402".
const SITE_CODE = /\b0?(\d{1,2})[- ]?([a-z]{2,3})[- ]?0*(\d{1,5})\b/gi;
// "1 and 2", "12 of 14" and "5th 12" have the same shape.
const NOT_A_COUNTY = /^(?:and|or|to|of|by|no|th)$/;

/** The archeologists' site numbers in a text, each in one spelling. */
export const siteCodesIn = (text) =>
  [...text.matchAll(SITE_CODE)]
    .filter(([, , county]) => !NOT_A_COUNTY.test(county))
    .map(([, ...parts]) => parts.join('').toUpperCase());

/** Those that a row gives as its own. */
export const siteCodesOf = ({ name, otherNames = '' }) =>
  siteCodesIn(`${name}; ${withoutCrossReferences(otherNames)}`);
